import { memoizeStyle } from './memoizeStyle';

export const getBackgroundStyle = memoizeStyle((backgroundColor?: string) => ({
  backgroundColor,
}));

export const getBorderStyle = memoizeStyle((borderColor: string) => ({ borderColor }));
