import { type DisplayStatus, STATUS_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import type { ScaffoldItem } from '../../store';
import { Badge } from '../ui/Badge';
import { EXPIRING_BADGE, PENDING_SYNC_BADGE, STATUS_APPEARANCE } from './statusAppearance';

export function StatusBadge({ status }: { status: DisplayStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />;
}

export function StatusBadges({
  item: { assessment, isPendingSync },
}: {
  item: ScaffoldItem;
}): ReactNode {
  return (
    <>
      <StatusBadge status={assessment.status} />
      {assessment.status === 'expired' && assessment.category === 'unsafe' && (
        <StatusBadge status="unsafe" />
      )}
      {assessment.isExpiring && <Badge {...EXPIRING_BADGE} />}
      {isPendingSync && <Badge {...PENDING_SYNC_BADGE} />}
    </>
  );
}
