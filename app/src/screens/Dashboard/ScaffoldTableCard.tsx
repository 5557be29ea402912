import { formatNumber, type ScaffoldFilter } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCAFFOLD_COLUMNS, ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { TableHeader } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import type { ScaffoldItem } from '../../store';
import { SPACING } from '../../theme/tokens';
import { AttentionChips } from './AttentionChips';
import { DashboardEmptyState } from './DashboardEmptyState';
import type { DashboardList } from './useDashboardList';

const PAGE_SIZE = 15;

const TITLES: Partial<Record<ScaffoldFilter, string>> = {
  overdue: 'Overdue scaffolds',
  expiring: 'Expiring scaffolds',
  current: 'Current scaffolds',
};

function PagedTable({ items }: { items: readonly ScaffoldItem[] }): ReactNode {
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const lastPageIndex = Math.ceil(items.length / PAGE_SIZE) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_SIZE;
  const pageItems = items.slice(startIndex, startIndex + PAGE_SIZE);
  return (
    <>
      <View style={styles.table}>
        <TableHeader columns={SCAFFOLD_COLUMNS} />
        {pageItems.map((item) => (
          <ScaffoldRow key={item.scaffold.id} item={item} />
        ))}
      </View>
      {lastPageIndex > 0 && (
        <Row gap="sm" justify="flex-end">
          <Text variant="detail" tone="neutral" aria-live="polite">
            {`${formatNumber(startIndex + 1)} to ${formatNumber(startIndex + pageItems.length)} of ${formatNumber(items.length)}`}
          </Text>
          <Button
            label="Previous page"
            icon="chevron-back"
            isIconOnly
            isRepeatable
            variant="outlined"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <Button
            label="Next page"
            icon="chevron-forward"
            isIconOnly
            isRepeatable
            variant="outlined"
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => setRequestedPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
    </>
  );
}

export function ScaffoldTableCard({ list }: { list: DashboardList }): ReactNode {
  return (
    <Card
      title={TITLES[list.filter] ?? 'Needs attention'}
      accessory={<AttentionChips list={list} />}
    >
      {list.items.length === 0 ? (
        <DashboardEmptyState list={list} />
      ) : (
        <PagedTable key={list.filter} items={list.items} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -SPACING.md, marginHorizontal: -SPACING.lg },
});
