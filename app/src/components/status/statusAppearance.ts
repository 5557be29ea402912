import type { DisplayStatus, ScaffoldCategory } from '@putlog/domain';
import type { Tone } from '../../theme/colors';
import type { BadgeProps } from '../ui/Badge';

export const STATUS_APPEARANCE: Record<DisplayStatus, Required<Omit<BadgeProps, 'label'>>> = {
  safe: { tone: 'success', icon: 'checkmark-circle', variant: 'tinted' },
  unsafe: { tone: 'danger', icon: 'close-circle', variant: 'filled' },
  incomplete: { tone: 'danger', icon: 'construct', variant: 'outlined' },
  expired: { tone: 'danger', icon: 'alert-circle', variant: 'tinted' },
  unconfirmed: { tone: 'neutral', icon: 'help-circle', variant: 'filled' },
  dismantled: { tone: 'neutral', icon: 'archive', variant: 'tinted' },
};

export const CATEGORY_TONES: Record<ScaffoldCategory, Tone> = {
  unsafe: 'danger',
  overdue: 'danger',
  incomplete: 'danger',
  expiring: 'warning',
  unconfirmed: 'neutral',
  current: 'success',
  dismantled: 'neutral',
};

export const EXPIRING_BADGE: BadgeProps = { label: 'Expiring', tone: 'warning', icon: 'time' };
export const PENDING_SYNC_BADGE: BadgeProps = {
  label: 'Pending sync',
  tone: 'primary',
  icon: 'cloud-upload',
};
