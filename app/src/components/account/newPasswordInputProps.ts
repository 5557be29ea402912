import { MIN_PASSWORD_LENGTH } from '@putlog/domain';

export const NEW_PASSWORD_INPUT_PROPS = {
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: 'new-password',
  secureTextEntry: true,
} as const;
