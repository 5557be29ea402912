import { formatTagCode, joinPhrases, type Tag } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { type TableColumn, TableRow } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import type { PressTarget } from '../../components/ui/Touchable';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { TAG_STATE_BADGES } from './tagStateBadges';
import { useTagDescription } from './useTagDescription';

export const TAG_COLUMNS: readonly TableColumn[] = [
  { title: 'Tag', flex: 4 },
  { title: 'State', flex: 3 },
  { title: 'Scaffold', flex: 5 },
  { title: 'Details', flex: 4 },
];

interface TagRowProps {
  tag: Tag;
  onOpen: (code: string) => void;
}

/** A tag in the list: a card on a phone, a table row on a wide screen. */
export const TagRow = memo(function TagRow({ tag, onOpen }: TagRowProps): ReactNode {
  const isWide = useIsWideLayout();
  const { scaffoldRef, projectName, lastChangeText } = useTagDescription(tag);
  const badge = TAG_STATE_BADGES[tag.state];
  const pressTarget: PressTarget =
    tag.state === 'retired'
      ? { to: { screen: 'ScannedTag', params: { tagCode: tag.code } } }
      : { onPress: () => onOpen(tag.code) };
  const icon = <IconTile icon="qr-code" tone={badge.tone} />;
  const code = <Text variant="strong">{formatTagCode(tag.code)}</Text>;

  return isWide ? (
    <TableRow columns={TAG_COLUMNS} {...pressTarget}>
      <Row gap="md">
        {icon}
        {code}
      </Row>
      <Badge {...badge} />
      <>
        {scaffoldRef !== undefined && (
          <Text variant="strong" numberOfLines={1}>
            {scaffoldRef}
          </Text>
        )}
        <Text variant="detail" tone="neutral" numberOfLines={1}>
          {projectName ?? 'Not on a scaffold'}
        </Text>
      </>
      <Text variant="detail" tone="neutral">
        {lastChangeText}
      </Text>
    </TableRow>
  ) : (
    <Card {...pressTarget}>
      <Row gap="md">
        {icon}
        <Column flex={1}>
          <Row justify="space-between" isWrapping>
            {code}
            <Badge {...badge} />
          </Row>
          <Text variant="detail" tone="neutral" numberOfLines={1}>
            {joinPhrases([scaffoldRef, tag.state === 'linked' ? projectName : lastChangeText])}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
