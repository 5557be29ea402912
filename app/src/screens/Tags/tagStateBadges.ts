import type { TagState } from '@putlog/domain';
import type { BadgeProps } from '../../components/ui/Badge';

export const TAG_STATE_BADGES: Record<TagState, BadgeProps> = {
  unassigned: { label: 'Spare', tone: 'primary', icon: 'pricetag-outline', variant: 'outlined' },
  linked: { label: 'Linked', tone: 'primary', icon: 'link' },
  retired: { label: 'Retired', tone: 'neutral', icon: 'ban' },
};
