export const TAG_CODE_INPUT_PROPS = {
  placeholder: 'XXXXX-XXXXX',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;
