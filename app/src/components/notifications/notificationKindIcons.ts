import type { NotificationKind } from '@putlog/domain';
import { STATUS_APPEARANCE } from '../status/statusAppearance';
import type { IconName } from '../ui/Icon';

export const NOTIFICATION_KIND_ICONS: Record<NotificationKind, IconName> = {
  upcoming: 'time',
  expired: STATUS_APPEARANCE.expired.icon,
  unsafe: STATUS_APPEARANCE.unsafe.icon,
  conflict: 'qr-code',
};
