import type { ReactNode } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { selectIsManager, useAppSelector } from '../../store';
import { useTeam } from '../Team/useTeam';
import { selectBillingSummary, selectTagSummary } from './rowSubtitles';

/** Mounted for managers only, because its queries are refused to inspectors. */
function TeamRow(): ReactNode {
  return (
    <ListRow
      title="Team"
      subtitle={useTeam().team?.summary ?? 'Members and invites'}
      icon="people"
      to={{ screen: 'Team' }}
    />
  );
}

export function CompanyRows(): ReactNode {
  const isManager = useAppSelector(selectIsManager);
  const tagSummary = useAppSelector(selectTagSummary);
  const billingSummary = useAppSelector(selectBillingSummary);
  return (
    <RowGroup title="Company">
      {isManager && <TeamRow />}
      {isManager && (
        <ListRow title="Tags" subtitle={tagSummary} icon="pricetags" to={{ screen: 'Tags' }} />
      )}
      <ListRow
        title="Order tags"
        subtitle="Have tags delivered"
        icon="cube"
        to={{ screen: 'TagOrders' }}
      />
      {isManager && (
        <ListRow title="Billing" subtitle={billingSummary} icon="card" to={{ screen: 'Billing' }} />
      )}
      {isManager && (
        <ListRow
          title="Company settings"
          subtitle="Name, reminders and time zone"
          icon="briefcase"
          to={{ screen: 'CompanySettings' }}
        />
      )}
    </RowGroup>
  );
}
