import { formatRelativeDateTime, joinPhrases } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { InspectionLink } from '../../components/inspection/InspectionLink';
import { UnsentUnsafeBanner } from '../../components/inspection/UnsentUnsafeBanner';
import { PhotoGrid } from '../../components/photo/PhotoGrid';
import { useLocalPhotos } from '../../components/photo/useLocalPhotos';
import { StatusBadge } from '../../components/status/StatusBadges';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import {
  getRejectionCode,
  isUnsentUnsafeResult,
  type QueueItem,
  selectActiveInspectionId,
  selectTimeContext,
  useAppSelector,
} from '../../store';
import { describeQueueItem } from './describeQueueItem';
import { RejectedItemActions } from './RejectedItemActions';

export const QueueItemCard = memo(function QueueItemCard({ item }: { item: QueueItem }): ReactNode {
  const { id: inspectionId, scaffoldId, inspectedAt, result } = item.request;
  const time = useAppSelector((state) =>
    formatRelativeDateTime(inspectedAt, selectTimeContext(state)),
  );
  const isSending = useAppSelector((state) => selectActiveInspectionId(state) === inspectionId);
  const unsentPhotos = useLocalPhotos(item.photos).filter(
    (_photo, index) => item.photos[index]?.state !== 'acknowledged',
  );
  const uploads = [item, ...item.photos];
  // Green is a scaffold's status, and a queued Safe may be refused or superseded.
  const resultBadge =
    result === 'safe' ? (
      <Badge label="Recorded: Safe" tone="neutral" icon="clipboard" />
    ) : (
      <StatusBadge status={result} />
    );

  return (
    <Card>
      <InspectionLink inspection={item.request}>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="heading" numberOfLines={2}>
            {item.scaffoldRef}
          </Text>
          {resultBadge}
        </Row>
        <Text variant="detail" tone="neutral">
          {joinPhrases([item.projectName, time])}
        </Text>
      </InspectionLink>
      {unsentPhotos.length > 0 && <PhotoGrid photos={unsentPhotos} thumbnailSize={56} />}
      {item.state === 'acknowledged' && (
        <ProgressBar
          accessibilityLabel={`Upload of ${item.scaffoldRef}`}
          fraction={uploads.filter(({ state }) => state === 'acknowledged').length / uploads.length}
        />
      )}
      <Banner {...describeQueueItem(item, isSending)} />
      {isUnsentUnsafeResult(item) && <UnsentUnsafeBanner scaffoldId={scaffoldId} />}
      {getRejectionCode(item) && <RejectedItemActions item={item} />}
    </Card>
  );
});
