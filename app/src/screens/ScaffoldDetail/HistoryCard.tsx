import { HISTORY_FILTERS, type HistoryFilter } from '@putlog/domain';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FilterChips } from '../../components/ui/FilterChips';
import { Column } from '../../components/ui/Flex';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { getErrorMessage, isConnectionFailure, useScaffoldHistory } from '../../store';
import { SPACING } from '../../theme/tokens';
import { HistoryRow } from './HistoryRow';

const FILTER_LABELS: Record<HistoryFilter, string> = {
  all: 'All',
  inspections: 'Inspections',
  tags: 'Tags',
};

/** The rows after these are rendered in the background, so that they block no input. */
const IMMEDIATE_ROW_COUNT = 4;

interface HistoryCardProps {
  scaffoldId: string;
  onDownloadRegister: () => void;
}

export function HistoryCard({ scaffoldId, onDownloadRegister }: HistoryCardProps): ReactNode {
  const isWide = useIsWideLayout();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const { entries, counts, isLoading, failure, ...history } = useScaffoldHistory(
    scaffoldId,
    filter,
  );
  const rowCount = Math.max(IMMEDIATE_ROW_COUNT, useDeferredValue(entries.length, 0));
  const chips = (
    <FilterChips
      accessibilityLabel="Filter history"
      options={HISTORY_FILTERS.map((value) => ({
        value,
        label: FILTER_LABELS[value],
        count: isWide ? counts?.[value] : undefined,
      }))}
      value={filter}
      onChange={setFilter}
    />
  );
  return (
    <Card
      title="History"
      accessory={
        isWide ? (
          chips
        ) : (
          <Button
            label="Download register"
            variant="text"
            onPress={onDownloadRegister}
            style={{ flexGrow: 1, margin: -SPACING.sm }}
          />
        )
      }
    >
      {!isWide && chips}
      {entries.length > 0 && (
        <Column role="list" aria-label="History">
          {entries.slice(0, rowCount).map((entry, index) => (
            <HistoryRow
              key={`${entry.type} ${entry.id}`}
              entry={entry}
              isLast={index === entries.length - 1}
            />
          ))}
        </Column>
      )}
      {isLoading && <Skeleton rowCount={3} isInline />}
      {failure && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={
            isConnectionFailure(failure)
              ? 'Connect to see the full history'
              : getErrorMessage(failure)
          }
          action={{ label: 'Retry', onPress: history.refetch }}
        />
      )}
      {entries.length === 0 && !isLoading && !failure && (
        <Text tone="neutral">
          {filter === 'tags' ? 'No tag has been linked yet.' : 'No inspections yet.'}
        </Text>
      )}
      {history.hasNextPage && (
        <Button
          label="Show older"
          variant="outlined"
          isLoading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </Card>
  );
}
