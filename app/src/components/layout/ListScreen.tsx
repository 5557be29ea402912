import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { type TableColumn, TableFooter, TableHeader } from '../ui/Table';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useIsTyping } from './useIsTyping';
import { useRecycledKeys } from './useRecycledKeys';
import { type RefreshOptions, useRefreshControl } from './useRefreshControl';
import { useScreenLayout } from './useScreenLayout';

const PHONE_VISIBLE_ROW_COUNT = 6;

/** Small batches delay an input little. */
const BATCH_PROPS = { maxToRenderPerBatch: 3, updateCellsBatchingPeriod: 16 };

/** In screen heights. A fast scroll shows blank areas with a window below `scrolled`. */
const WINDOW_SIZES = { unscrolled: 2, scrolled: 5 };

interface ListScreenProps<Item> extends ScreenFrameProps, RefreshOptions {
  items: readonly Item[];
  /** While it is being typed, a phone renders only the visible rows. */
  searchQuery?: string;
  getKey: (item: Item) => string;
  /** The rows that fit under `children` on a phone, which the first render includes. */
  visibleRowCount?: number;
  renderItem: (item: Item) => ReactElement;
  /** On a wide screen, frames the items as a table; `renderItem` then returns a TableRow. */
  columns?: readonly TableColumn[];
  /** Shown when there are no items: a Skeleton, an EmptyState or an ErrorState. */
  emptyContent: ReactElement | null;
  /** Shown after the last item. */
  endContent?: ReactNode;
  onEndReached?: () => void;
}

const ItemSeparator = memo(function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
});

/** A screen with a virtualised list. Its children scroll above the first item. */
export function ListScreen<Item>({
  items,
  searchQuery,
  getKey,
  visibleRowCount = PHONE_VISIBLE_ROW_COUNT,
  renderItem,
  columns,
  emptyContent,
  endContent,
  onEndReached,
  onRefresh,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const isWide = useIsWideLayout();
  const isTyping = useIsTyping(searchQuery);
  const getRecycledKey = useRecycledKeys(items, getKey, searchQuery);
  const [isScrolled, setIsScrolled] = useState(false);
  const isFullWidth = frameProps.isFullWidth ?? columns !== undefined;
  const { contentStyle } = useScreenLayout({ isFullWidth });
  const refreshControl = useRefreshControl({ onRefresh });
  const tableColumns = isWide && items.length > 0 ? columns : undefined;
  return (
    <ScreenFrame {...frameProps} isFullWidth={isFullWidth}>
      <FlatList
        {...BATCH_PROPS}
        initialNumToRender={visibleRowCount}
        windowSize={isScrolled ? WINDOW_SIZES.scrolled : WINDOW_SIZES.unscrolled}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        data={isTyping && !isWide ? items.slice(0, visibleRowCount) : items}
        // Android's default detaches a focused field in the header when it scrolls out of view.
        removeClippedSubviews={false}
        keyExtractor={getRecycledKey}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={tableColumns ? null : ItemSeparator}
        ListEmptyComponent={<View>{emptyContent}</View>}
        ListHeaderComponent={
          <Column gap={isWide ? 'lg' : 'sm'} style={!tableColumns && styles.header}>
            {children}
            {tableColumns && <TableHeader columns={tableColumns} />}
          </Column>
        }
        ListFooterComponent={
          <>
            {tableColumns && <TableFooter />}
            {Boolean(endContent) && (
              <Column gap="md" style={styles.end}>
                {endContent}
              </Column>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  separator: { height: 10 },
  end: { marginTop: SPACING.md },
});
