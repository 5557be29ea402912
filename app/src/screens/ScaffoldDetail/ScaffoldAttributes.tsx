import { formatDateTime } from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatInterval } from '../../components/project/formatInterval';
import { formatCurrentTag } from '../../components/scaffold/formatCurrentTag';
import { TagQrCode } from '../../components/tag/TagQrCode';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Column, Row } from '../../components/ui/Flex';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { type ScaffoldItem, selectTimeContext, useAppSelector } from '../../store';

const QR_CODE_SIZE = 104;

export function ScaffoldAttributes({
  item: { scaffold, project },
}: {
  item: ScaffoldItem;
}): ReactNode {
  const isWide = useIsWideLayout();
  const linkTime = useAppSelector(
    (state) =>
      scaffold.tagLinkedAt && formatDateTime(scaffold.tagLinkedAt, selectTimeContext(state)),
  );
  const cardTagCode = isWide ? scaffold.currentTagCode : null;
  const attributes = {
    Client: isWide && project.client,
    Location: scaffold.location,
    Tag: cardTagCode === null && formatCurrentTag(scaffold),
    Interval: isWide && `Every ${formatInterval(project.intervalDays)}`,
    'Inspected by': scaffold.lastInspection?.inspectorName,
    Description: scaffold.description,
    Notes: scaffold.notes,
  };
  return (
    <>
      <RowGroup>
        <DetailRow
          label="Project"
          value={project.name}
          to={{ screen: 'ProjectDetail', params: { projectId: project.id } }}
        />
        {Object.entries(attributes).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
      {cardTagCode !== null && (
        <Card>
          <Row gap="lg">
            <TagQrCode code={cardTagCode} size={QR_CODE_SIZE} />
            <Column flex={1}>
              <Text variant="detail" tone="neutral">
                Current tag
              </Text>
              <Text variant="heading">{formatCurrentTag(scaffold)}</Text>
              <Text variant="detail" tone="neutral">
                Linked {linkTime}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
    </>
  );
}
