import { createStyleCache } from './createStyleCache';

export const getBackgroundStyle = createStyleCache((backgroundColor?: string) => ({
  backgroundColor,
}));

export const getBorderStyle = createStyleCache((borderColor: string) => ({ borderColor }));
