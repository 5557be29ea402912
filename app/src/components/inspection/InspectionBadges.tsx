import type { Inspection } from '@putlog/domain';
import type { ReactNode } from 'react';
import { getRejectionCode, type QueueItem } from '../../store';
import { PENDING_SYNC_BADGE } from '../status/statusAppearance';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Row } from '../ui/Flex';

interface InspectionBadgesProps {
  inspection: Inspection;
  queueItem: QueueItem | undefined;
}

/** States what is outstanding or unusual about an inspection. */
export function InspectionBadges({
  inspection: { photos, declaredPhotoCount, isTimeAdjusted },
  queueItem,
}: InspectionBadgesProps): ReactNode {
  const badges: BadgeProps[] = [];
  if (queueItem) {
    badges.push(
      getRejectionCode(queueItem)
        ? { label: 'Not sent in full', tone: 'danger', icon: 'alert-circle' }
        : PENDING_SYNC_BADGE,
    );
  }
  if (photos.length < declaredPhotoCount) {
    badges.push({
      label: `${photos.length} of ${declaredPhotoCount} photos${queueItem ? ' sent' : ''}`,
      tone: 'neutral',
      icon: 'images',
    });
  }
  if (isTimeAdjusted) badges.push({ label: 'Time adjusted', tone: 'neutral', icon: 'time' });
  return (
    badges.length > 0 && (
      <Row gap="xs" isWrapping>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    )
  );
}
