import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSignOut } from '../../hooks/useSignOut';
import { selectAppearance, selectCompany, selectUser, useAppSelector } from '../../store';
import { APPEARANCE_OPTIONS } from '../Appearance/appearanceOptions';
import { CompanyRows } from './CompanyRows';
import { ProfileCard } from './ProfileCard';
import { describeNotificationPreferences, selectSyncSummary } from './rowSubtitles';

export default function SettingsScreen(): ReactNode {
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const appearance = useAppSelector(selectAppearance);
  const syncSummary = useAppSelector(selectSyncSummary);
  const signOut = useSignOut();
  if (!user) return null;

  return (
    <Screen title="Settings" caption={company?.name} leading="logo" isFullWidth>
      <TwoColumns leftShare={0.5}>
        <>
          <ProfileCard user={user} />
          <CompanyRows />
        </>
        <>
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
        </>
      </TwoColumns>
    </Screen>
  );
}
