import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSignOut } from '../../hooks/useSignOut';
import { selectAppearance, selectCompany, selectUser, useAppSelector } from '../../store';
import { APPEARANCE_OPTIONS } from '../Appearance/appearanceOptions';
import { useTeam } from '../Team/useTeam';
import { ProfileCard } from './ProfileCard';
import {
  describeNotificationPreferences,
  selectBillingSummary,
  selectSyncSummary,
  selectTagSummary,
} from './summaries';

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

export default function SettingsScreen(): ReactNode {
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const appearance = useAppSelector(selectAppearance);
  const tagSummary = useAppSelector(selectTagSummary);
  const billingSummary = useAppSelector(selectBillingSummary);
  const syncSummary = useAppSelector(selectSyncSummary);
  const signOut = useSignOut();
  if (!user) return null;
  const isManager = user.role === 'manager';

  return (
    <Screen title="Settings" caption={company?.name} leading="logo">
      <ProfileCard user={user} />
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
          <ListRow
            title="Billing"
            subtitle={billingSummary}
            icon="card"
            to={{ screen: 'Billing' }}
          />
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
      <RowGroup title="This device">
        <ListRow title="Sync" subtitle={syncSummary} icon="sync" to={{ screen: 'Sync' }} />
        <ListRow
          title="Appearance"
          subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          icon="contrast"
          to={{ screen: 'Appearance' }}
        />
      </RowGroup>
      <RowGroup title="Your account">
        <ListRow
          title="Profile"
          subtitle="Name, job title and phone"
          icon="person"
          to={{ screen: 'Profile' }}
        />
        <ListRow
          title="Notifications"
          subtitle={describeNotificationPreferences(user.notificationPreferences)}
          icon="notifications"
          to={{ screen: 'NotificationSettings' }}
        />
        <ListRow title="Change password" icon="key" to={{ screen: 'ChangePassword' }} />
      </RowGroup>
      <Button label="Sign out" icon="log-out-outline" variant="outlined" onPress={signOut} />
    </Screen>
  );
}
