import { formatCount, formatZonedTime, joinPhrases } from '@putlog/domain';
import type { ReactNode } from 'react';
import { DraftBanner } from '../../components/inspection/DraftBanner';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { SubscriptionBanner } from '../../components/status/SubscriptionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectTimeContext, syncNow, useAppDispatch, useAppSelector } from '../../store';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { DueChartCard } from './DueChartCard';
import { OnboardingSteps } from './OnboardingSteps';
import { ProjectsCard } from './ProjectsCard';
import { ScaffoldTableCard } from './ScaffoldTableCard';
import { StatTiles } from './StatTiles';
import type { DashboardList } from './useDashboardList';

export function WideDashboard({ list }: { list: DashboardList }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [startSync, isSyncing] = useAsyncAction(() => dispatch(syncNow()));
  const today = useAppSelector((state) => {
    const { now, timeZone } = selectTimeContext(state);
    return formatZonedTime(now, timeZone, 'EEEE d MMMM');
  });
  return (
    <Screen
      isFullWidth
      title="Dashboard"
      caption={joinPhrases([today, `${formatCount(list.counts.total, 'scaffold')} in service`])}
      actions={[
        {
          label: 'Refresh',
          icon: 'refresh',
          isIconOnly: true,
          isLoading: isSyncing,
          onPress: startSync,
        },
      ]}
      wideAccessory={
        <Touchable to={{ screen: 'Search' }} style={styles.searchLink}>
          <Icon name="search-outline" />
          <Text tone="neutral">Find a scaffold, project or tag</Text>
        </Touchable>
      }
    >
      <SubscriptionBanner />
      <SyncBanner />
      <DraftBanner />
      <StatTiles list={list} />
      {list.counts.total === 0 ? (
        <OnboardingSteps />
      ) : (
        <TwoColumns leftShare={0.6715} minWindowWidth={1260}>
          <ScaffoldTableCard list={list} />
          <>
            <DueChartCard />
            <ProjectsCard />
          </>
        </TwoColumns>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  searchLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: 300,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: 14,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
