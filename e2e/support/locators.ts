import type { FrameLocator, Page } from '@playwright/test';

export type Screen = Page | FrameLocator;

/** Matches a button or a link, because an action can be either at different widths. */
export function getControl(screen: Screen, name: string | RegExp) {
  const options = { name, exact: true };
  return screen.getByRole('button', options).or(screen.getByRole('link', options));
}

export function getField(screen: Screen, name: string) {
  return screen.getByRole('textbox', { name, exact: true });
}

export function getStatusPanel(screen: Screen) {
  return screen.getByRole('region', { name: 'Status' });
}

export function getHistoryList(screen: Screen) {
  return screen.getByRole('list', { name: 'History' });
}
