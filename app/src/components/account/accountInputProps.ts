import { MIN_PASSWORD_LENGTH } from '@putlog/domain';

export const NAME_INPUT_PROPS = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'you@company.com',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: 'new-password',
  secureTextEntry: true,
} as const;
