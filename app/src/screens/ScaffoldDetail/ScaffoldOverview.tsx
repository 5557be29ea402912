import { joinPhrases } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { DownloadRegisterSheet } from '../../components/download/DownloadRegisterSheet';
import { DraftBanner } from '../../components/inspection/DraftBanner';
import { UnsentUnsafeBanner } from '../../components/inspection/UnsentUnsafeBanner';
import { Deferred } from '../../components/layout/Deferred';
import {
  DOWNLOAD_REGISTER_ACTION,
  type HeaderAction,
  MENU_ACTION,
} from '../../components/layout/headerProps';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { getProjectBreadcrumbs } from '../../components/project/projectBreadcrumbs';
import { StatusPanel } from '../../components/scaffold/StatusPanel';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { useConnectionGuard } from '../../hooks/useConnectionGuard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useNavigate } from '../../navigation/useNavigate';
import { refreshSnapshot, type ScaffoldItem, useAppDispatch } from '../../store';
import { HistoryCard } from './HistoryCard';
import { ScaffoldAttributes } from './ScaffoldAttributes';
import { ScaffoldMenu } from './ScaffoldMenu';

export function ScaffoldOverview({ item }: { item: ScaffoldItem }): ReactNode {
  const { scaffold, project } = item;
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { navigate } = useNavigate();
  const requireConnection = useConnectionGuard();
  const [openSheet, setOpenSheet] = useState<'menu' | 'register' | null>(null);
  const isInService = scaffold.status !== 'dismantled';
  const params = { scaffoldId: scaffold.id };
  const closeSheet = (): void => setOpenSheet(null);
  const openRegister = (): void => setOpenSheet('register');

  const menuAction = { ...MENU_ACTION, onPress: () => setOpenSheet('menu') };
  const registerAction = { ...DOWNLOAD_REGISTER_ACTION, onPress: openRegister };
  const tagAction: HeaderAction = {
    label: scaffold.currentTagId ? 'Replace tag' : 'Link a tag',
    icon: 'pricetag-outline',
    onPress: () =>
      requireConnection(scaffold.currentTagId ? 'Replacing a tag' : 'Linking a tag', () =>
        navigate({ screen: 'ReplaceTag', params }),
      ),
  };
  const inspectAction: HeaderAction = {
    label: 'New inspection',
    icon: 'clipboard',
    variant: 'filled',
    onPress: () => navigate({ screen: 'NewInspection', params }),
  };
  const wideActions = isInService
    ? [menuAction, registerAction, tagAction, inspectAction]
    : [registerAction];
  const phoneActions = isInService ? [menuAction] : [];

  return (
    <Screen
      isFullWidth
      title={joinPhrases([scaffold.ref, isWide && scaffold.location])}
      caption={project.name}
      breadcrumbs={getProjectBreadcrumbs(project)}
      actions={isWide ? wideActions : phoneActions}
      onRefresh={() => dispatch(refreshSnapshot())}
      footer={
        isInService &&
        !isWide && (
          <Row gap="sm" align="stretch">
            <Button {...tagAction} icon={undefined} variant="outlined" size="large" />
            <Button {...inspectAction} size="large" isExpanded />
          </Row>
        )
      }
    >
      <TwoColumns leftShare={0.36}>
        <>
          <StatusPanel item={item} />
          <UnsentUnsafeBanner scaffoldId={scaffold.id} />
          <DraftBanner scaffoldId={scaffold.id} />
          <ReadOnlyBanner />
          <Deferred>
            <ScaffoldAttributes item={item} />
          </Deferred>
        </>
        <Deferred>
          <HistoryCard scaffoldId={scaffold.id} onDownloadRegister={openRegister} />
        </Deferred>
      </TwoColumns>
      <ScaffoldMenu item={item} isOpen={openSheet === 'menu'} onClose={closeSheet} />
      <DownloadRegisterSheet
        projectId={project.id}
        scaffoldId={scaffold.id}
        isOpen={openSheet === 'register'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
