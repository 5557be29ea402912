import type { ScaffoldFilter } from '@putlog/domain';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { VIRTUALIZATION_PROPS } from '../../components/layout/ListScreen';
import { SCAFFOLD_COLUMNS, ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { Card } from '../../components/ui/Card';
import { TableHeader } from '../../components/ui/Table';
import { SPACING } from '../../theme/tokens';
import { AttentionChips } from './AttentionChips';
import { EmptyList } from './EmptyList';
import type { DashboardList } from './useDashboardList';

const MIN_TABLE_HEIGHT = 480;
/** The page header and the card's own title and column headings. */
const RESERVED_HEIGHT = 260;

const TITLES: Record<ScaffoldFilter, string> = {
  attention: 'Needs attention',
  unsafe: 'Needs attention',
  incomplete: 'Needs attention',
  overdue: 'Overdue scaffolds',
  expiring: 'Expiring scaffolds',
  current: 'Current scaffolds',
};

export function ScaffoldTableCard({ list }: { list: DashboardList }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Card title={TITLES[list.filter]} accessory={<AttentionChips list={list} />}>
      {list.items.length === 0 ? (
        <EmptyList list={list} />
      ) : (
        <View style={styles.table}>
          <TableHeader columns={SCAFFOLD_COLUMNS} />
          <FlatList
            {...VIRTUALIZATION_PROPS}
            key={list.filter}
            nestedScrollEnabled
            data={list.items}
            keyExtractor={({ scaffold }) => scaffold.id}
            renderItem={({ item }) => <ScaffoldRow item={item} />}
            style={{ maxHeight: Math.max(MIN_TABLE_HEIGHT, height - RESERVED_HEIGHT) }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -SPACING.md, marginHorizontal: -SPACING.lg },
});
