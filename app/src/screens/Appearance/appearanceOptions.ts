import type { Appearance } from '../../store';

export const APPEARANCE_OPTIONS: { value: Appearance; label: string; description: string }[] = [
  { value: 'system', label: 'Same as device', description: 'Follows your device’s setting' },
  { value: 'light', label: 'Light', description: 'Easiest to read in sunlight' },
  { value: 'dark', label: 'Dark', description: 'Easier on the eyes at night' },
];
