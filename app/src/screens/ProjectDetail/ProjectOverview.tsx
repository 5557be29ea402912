import type { Project } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { DownloadImagesSheet } from '../../components/download/DownloadImagesSheet';
import { DownloadRegisterSheet } from '../../components/download/DownloadRegisterSheet';
import {
  DOWNLOAD_REGISTER_ACTION,
  type HeaderAction,
  MENU_ACTION,
} from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { formatInterval } from '../../components/project/formatInterval';
import { getProjectBreadcrumbs } from '../../components/project/projectBreadcrumbs';
import { PROJECT_SCAFFOLD_COLUMNS, ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FilterChips } from '../../components/ui/FilterChips';
import { Row } from '../../components/ui/Flex';
import { useConnectionGuard } from '../../hooks/useConnectionGuard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useNavigate } from '../../navigation/useNavigate';
import { refreshSnapshot, selectIsManager, useAppDispatch, useAppSelector } from '../../store';
import { ProjectAttributes } from './ProjectAttributes';
import { useArchiveAction } from './useArchiveAction';
import { useProjectScaffolds } from './useProjectScaffolds';

export function ProjectOverview({ project }: { project: Project }): ReactNode {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const isManager = useAppSelector(selectIsManager);
  const { navigate } = useNavigate();
  const requireConnection = useConnectionGuard();
  const list = useProjectScaffolds(project);
  const toggleArchived = useArchiveAction(project, list.inServiceCount);
  const [openSheet, setOpenSheet] = useState<'menu' | 'images' | 'register' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRegister = (): void => setOpenSheet('register');
  const params = { projectId: project.id };

  const menuAction = { ...MENU_ACTION, onPress: () => setOpenSheet('menu') };
  const editAction: HeaderAction = {
    label: 'Edit project',
    icon: 'create-outline',
    isIconOnly: true,
    to: { screen: 'EditProject', params },
  };
  const registerAction = { ...DOWNLOAD_REGISTER_ACTION, onPress: openRegister };
  const imagesAction: HeaderAction = {
    label: 'Download images',
    icon: 'images-outline',
    onPress: () => setOpenSheet('images'),
  };
  const addAction: HeaderAction | false = !project.archived && {
    label: 'Add scaffold',
    icon: 'add',
    variant: 'filled',
    onPress: () =>
      requireConnection('Adding a scaffold', () => navigate({ screen: 'NewScaffold', params })),
  };
  const actions = isWide
    ? [isManager && menuAction, isManager && editAction, registerAction, imagesAction, addAction]
    : [isManager && editAction, menuAction];

  return (
    <ListScreen
      title={project.name}
      caption={`Inspect every ${formatInterval(project.intervalDays)}`}
      breadcrumbs={getProjectBreadcrumbs()}
      actions={actions.filter((action) => action !== false)}
      items={list.items}
      columns={PROJECT_SCAFFOLD_COLUMNS}
      getKey={({ scaffold }) => scaffold.id}
      renderItem={(item) => <ScaffoldRow item={item} isWithinProject />}
      emptyContent={list.emptyContent}
      onEndReached={list.fetchNextPage}
      onRefresh={() => dispatch(refreshSnapshot())}
    >
      <ReadOnlyBanner />
      <SyncBanner />
      {project.archived && (
        <Banner
          icon="archive"
          title="This project is archived"
          action={isManager ? { label: 'Restore', onPress: toggleArchived } : undefined}
        />
      )}
      <ProjectAttributes project={project} />
      {!isWide && (
        <Row gap="sm" isWrapping>
          {addAction && <Button {...addAction} isExpanded />}
          <Button {...imagesAction} icon={undefined} variant="outlined" isExpanded />
        </Row>
      )}
      <FilterChips
        isScrollable={!isWide}
        accessibilityLabel="Filter scaffolds"
        options={list.filterOptions}
        value={list.filter}
        onChange={list.setFilter}
      />
      <DownloadImagesSheet
        projectId={project.id}
        isOpen={openSheet === 'images'}
        onClose={closeSheet}
      />
      <DownloadRegisterSheet
        projectId={project.id}
        isOpen={openSheet === 'register'}
        onClose={closeSheet}
      />
      <ActionSheet
        title={project.name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          !isWide && {
            icon: 'document-text',
            title: registerAction.label,
            subtitle: 'Every inspection, as PDF or CSV',
            onPress: openRegister,
          },
          isManager && {
            icon: 'archive',
            title: project.archived ? 'Restore project' : 'Archive project',
            subtitle: project.archived
              ? 'Makes it active again'
              : 'For a finished site. Its history is kept',
            onPress: toggleArchived,
          },
        ]}
      />
    </ListScreen>
  );
}
