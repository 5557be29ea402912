/** The props of the fields that the create and edit forms share. */
export const SCAFFOLD_FIELDS = {
  ref: {
    name: 'ref',
    label: 'Reference',
    hint: 'Unique within the project, such as S-01.',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
  location: {
    name: 'location',
    label: 'Location',
    isOptional: true,
    hint: 'Where it stands on site. Shown on reports.',
  },
  description: {
    name: 'description',
    label: 'Description',
    isOptional: true,
    multiline: true,
    hint: 'Type, lifts and load class. Shown on reports.',
  },
  notes: {
    name: 'notes',
    label: 'Notes',
    isOptional: true,
    multiline: true,
    hint: 'For your team only.',
  },
} as const;
