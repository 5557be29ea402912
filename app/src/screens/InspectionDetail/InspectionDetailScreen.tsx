import {
  CHECKLIST_ITEMS,
  CHECKLIST_LABELS,
  formatCoordinates,
  formatDateTime,
  isUseProhibited,
  STATUS_LABELS,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { DownloadReportButton } from '../../components/download/DownloadReportButton';
import { formatTickedCount } from '../../components/inspection/checklistText';
import { InspectionBadges } from '../../components/inspection/InspectionBadges';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { InspectionPhotos } from '../../components/photo/InspectionPhotos';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import { STATUS_APPEARANCE } from '../../components/status/statusAppearance';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ScreenProps } from '../../navigation/routes';
import { selectTimeContext, useAppSelector, useInspection } from '../../store';

const NOT_RECORDED = 'Not recorded';

export default function InspectionDetailScreen({
  route,
}: ScreenProps<'InspectionDetail'>): ReactNode {
  const isWide = useIsWideLayout();
  const timeContext = useAppSelector(selectTimeContext);
  const { inspection, queueItem, failure, refetch } = useInspection(route.params.inspectionId);
  if (!inspection) return <PendingScreen title="Inspection" failure={failure} onRetry={refetch} />;

  const { icon, tone } = STATUS_APPEARANCE[inspection.result];
  const isOnServer = !queueItem || queueItem.state === 'acknowledged';
  const notes = {
    Comments: inspection.comments || null,
    'Action taken': inspection.actionTaken,
    'Further action needed': inspection.furtherAction,
  };
  return (
    <ScaffoldLoader scaffoldId={inspection.scaffoldId}>
      {({ scaffold, project, assessment: { status } }) => {
        const reportButton = isOnServer && (
          <DownloadReportButton inspection={inspection} scaffoldRef={scaffold.ref} />
        );
        return (
          <Screen
            isFullWidth
            title="Inspection"
            {...getScaffoldHeaderProps(project, scaffold)}
            wideAccessory={reportButton}
            footer={!isWide && reportButton}
          >
            {status !== inspection.result && (
              <Banner
                tone={isUseProhibited(status) ? 'danger' : 'primary'}
                title={`This is a past record. Status now: ${STATUS_LABELS[status]}`}
              />
            )}
            <TwoColumns leftShare={0.4}>
              <>
                <Card>
                  <Row gap="md">
                    <IconTile icon={icon} tone={tone} size={52} />
                    <Column flex={1}>
                      <Text
                        variant="title"
                        headingLevel={2}
                      >{`Inspected: ${STATUS_LABELS[inspection.result]}`}</Text>
                      <Text tone="neutral">
                        {formatDateTime(inspection.inspectedAt, timeContext)}
                      </Text>
                    </Column>
                  </Row>
                  <InspectionBadges inspection={inspection} queueItem={queueItem} />
                  {inspection.isTimeAdjusted && (
                    <Text variant="detail" tone="neutral">
                      The device’s clock was wrong, so Putlog recorded the more cautious time.
                    </Text>
                  )}
                </Card>
                <RowGroup>
                  <DetailRow label="Inspected by" value={inspection.inspectorName} />
                  <DetailRow
                    label="Job title"
                    value={inspection.inspectorJobTitle ?? NOT_RECORDED}
                  />
                  <DetailRow
                    label="Next due"
                    value={formatDateTime(inspection.nextDueAt, timeContext)}
                  />
                  <DetailRow
                    label="Coordinates"
                    value={formatCoordinates(inspection) ?? NOT_RECORDED}
                  />
                </RowGroup>
                <Card
                  icon="list"
                  title="Checklist"
                  titleDetail={formatTickedCount(inspection.checklist)}
                >
                  {CHECKLIST_ITEMS.map((item) => (
                    <Row key={item} gap="sm" justify="space-between">
                      <Text>{CHECKLIST_LABELS[item]}</Text>
                      {inspection.checklist[item] ? (
                        <Badge label="Ticked" tone="success" icon="checkmark" />
                      ) : (
                        <Badge label="Not ticked" tone="neutral" icon="remove" />
                      )}
                    </Row>
                  ))}
                </Card>
              </>
              <>
                <Card icon="document-text" title="Notes">
                  {Object.entries(notes).map(([label, text]) => (
                    // Focusable, so that a keyboard can scroll a page that has no control.
                    <Column key={label} role="group" aria-label={label} tabIndex={0}>
                      <Text variant="label">{label}</Text>
                      <Text selectable tone={text === null ? 'neutral' : undefined}>
                        {text ?? NOT_RECORDED}
                      </Text>
                    </Column>
                  ))}
                </Card>
                <Card icon="camera" title="Photos">
                  {inspection.declaredPhotoCount === 0 && (
                    <Text tone="neutral">No photos were taken.</Text>
                  )}
                  <InspectionPhotos
                    inspection={inspection}
                    queueItem={queueItem}
                    thumbnailSize={isWide ? 148 : 100}
                  />
                  {!queueItem && inspection.photos.length < inspection.declaredPhotoCount && (
                    <Text tone="neutral">
                      Some photos have not arrived from the inspector’s device yet.
                    </Text>
                  )}
                </Card>
              </>
            </TwoColumns>
          </Screen>
        );
      }}
    </ScaffoldLoader>
  );
}
