import { formatCount, formatRelativeDateTime, type TagOrder } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { ErrorState } from '../../components/ui/ErrorState';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useGetTagOrdersQuery } from '../../services/api/tagOrdersApi';
import { selectTimeContext, useAppSelector } from '../../store';

const STATE_BADGES: Record<TagOrder['state'], BadgeProps> = {
  requested: { label: 'Requested', tone: 'neutral' },
  shipped: { label: 'Shipped', tone: 'primary', icon: 'checkmark' },
};

export function TagOrderList(): ReactNode {
  const timeContext = useAppSelector(selectTimeContext);
  const { data, error, refetch } = useGetTagOrdersQuery(undefined);
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rowCount={2} />;
  return (
    <RowGroup title="Your company’s orders">
      {data.items.length === 0 && (
        <ListRow
          icon="cube-outline"
          tone="neutral"
          title="No orders yet"
          subtitle="Each order shows here, and says when it has shipped."
        />
      )}
      {data.items.map(({ id, quantity, deliveryAddress, state, requestedAt, shippedAt }) => (
        <ListRow
          key={id}
          icon="cube"
          title={formatCount(quantity, 'tag')}
          subtitle={`${shippedAt ? 'Sent' : 'Ordered'} ${formatRelativeDateTime(shippedAt ?? requestedAt, timeContext)}`}
          trailing={<Badge {...STATE_BADGES[state]} />}
        >
          <Text variant="small" tone="neutral">
            {deliveryAddress}
          </Text>
        </ListRow>
      ))}
    </RowGroup>
  );
}
