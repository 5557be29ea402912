import type { ReactNode } from 'react';
import { DraftBanner } from '../../components/inspection/DraftBanner';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { SubscriptionBanner } from '../../components/status/SubscriptionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { refreshSnapshot, selectCompany, useAppDispatch, useAppSelector } from '../../store';
import { AttentionChips } from './AttentionChips';
import { DashboardEmptyState } from './DashboardEmptyState';
import { OnboardingSteps } from './OnboardingSteps';
import { StatTiles } from './StatTiles';
import { useDashboardList } from './useDashboardList';
import { WideDashboard } from './WideDashboard';

export default function DashboardScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const companyName = useAppSelector((state) => selectCompany(state)?.name);
  const list = useDashboardList();
  if (isWide) return <WideDashboard list={list} />;

  const hasScaffolds = list.counts.total > 0;
  return (
    <ListScreen
      title="Dashboard"
      caption={companyName}
      leading="logo"
      actions={[
        {
          label: 'Find a scaffold, project or tag',
          icon: 'search-outline',
          to: { screen: 'Search' },
        },
      ]}
      items={list.items}
      visibleRowCount={4}
      getKey={({ scaffold }) => scaffold.id}
      renderItem={(item) => <ScaffoldRow item={item} />}
      emptyContent={hasScaffolds ? <DashboardEmptyState list={list} /> : <OnboardingSteps />}
      onRefresh={() => dispatch(refreshSnapshot())}
    >
      <SubscriptionBanner />
      <SyncBanner />
      <DraftBanner />
      <StatTiles list={list} />
      {hasScaffolds && <AttentionChips list={list} />}
    </ListScreen>
  );
}
