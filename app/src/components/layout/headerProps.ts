import type { ReactNode } from 'react';
import type { Destination } from '../../navigation/routes';
import type { ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';

/** An icon in the phone header; a labelled button on a wide screen. */
export type HeaderAction = ButtonProps & { icon: IconName };

export interface Breadcrumb {
  label: string;
  to: Destination;
}

export interface HeaderProps {
  title: string;
  caption?: string;
  /** The start of the phone header. Tab roots use `logo`. With `close`, a breadcrumb closes the screen. */
  leading?: 'logo' | 'back' | 'close';
  /** Shown on a wide screen. Back opens the last one when there is no earlier screen. */
  breadcrumbs?: readonly Breadcrumb[];
  actions?: readonly HeaderAction[];
  /** Shown before `actions` on a wide screen. */
  wideAccessory?: ReactNode;
}

export const SETTINGS_BREADCRUMBS: readonly Breadcrumb[] = [
  { label: 'Settings', to: { screen: 'Settings' } },
];

export const MENU_ACTION: HeaderAction = {
  label: 'More actions',
  icon: 'ellipsis-horizontal',
  isIconOnly: true,
};

export const DOWNLOAD_REGISTER_ACTION: HeaderAction = {
  label: 'Download register',
  icon: 'download-outline',
};
