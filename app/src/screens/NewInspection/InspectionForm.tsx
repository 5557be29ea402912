import { formatRelativeDateTime } from '@putlog/domain';
import { memo, type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { FormFooter } from '../../components/form/FormFooter';
import { Screen } from '../../components/layout/Screen';
import { useConfirm } from '../../components/overlay/useConfirm';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { Banner } from '../../components/ui/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  discardDraft,
  openDraft,
  type QueueItem,
  type ScaffoldItem,
  selectTimeContext,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ChecklistCard } from './ChecklistCard';
import { JobTitleCard } from './JobTitleCard';
import { LocationNote } from './LocationNote';
import { NotesCard } from './NotesCard';
import { PhotosCard } from './PhotosCard';
import { PreviousFindings } from './PreviousFindings';
import { ResultPicker } from './ResultPicker';
import { useInspectionForm } from './useInspectionForm';
import { useLocation } from './useLocation';

interface InspectionFormProps {
  item: ScaffoldItem;
  onSaved: (queueItem: QueueItem) => void;
}

export const InspectionForm = memo(function InspectionForm({
  item: { scaffold, project },
  onSaved,
}: InspectionFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const location = useLocation();
  const scrollViewRef = useRef<ScrollView>(null);
  const form = useInspectionForm({
    scaffoldId: scaffold.id,
    position: location?.status === 'found' ? location.position : null,
    onResultMissing: () => scrollViewRef.current?.scrollTo({ y: 0 }),
    onSaved,
  });
  const { values, updatedAt } = form.draft;
  const areNotesFirst = values.result === 'unsafe';
  const [restoredAt, setRestoredAt] = useState(updatedAt);
  // The restored draft has been discarded, or saved in another tab.
  if (updatedAt === null && restoredAt !== null) setRestoredAt(null);
  const restoredTime = useAppSelector(
    (state) => restoredAt !== null && formatRelativeDateTime(restoredAt, selectTimeContext(state)),
  );

  const [handleDiscard] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: 'trash',
      tone: 'danger',
      title: `Discard this draft for ${scaffold.ref}?`,
      message: 'Its result, ticks, notes and photos will be cleared.',
      confirmLabel: 'Discard draft',
    });
    if (!isConfirmed) return;
    await dispatch(discardDraft(scaffold.id));
    dispatch(openDraft(scaffold.id));
  });

  return (
    <Screen
      title="New inspection"
      {...getScaffoldHeaderProps(project, scaffold)}
      leading="close"
      actions={
        updatedAt === null
          ? []
          : [{ label: 'Discard draft', icon: 'trash-outline', onPress: handleDiscard }]
      }
      scrollViewRef={scrollViewRef}
      footer={<FormFooter form={form} submitLabel="Save inspection" />}
    >
      <ReadOnlyBanner />
      {scaffold.status === 'dismantled' && (
        <Banner
          tone="danger"
          title={`${scaffold.ref} has been dismantled`}
          message="This inspection will join its history and change no status."
        />
      )}
      {restoredTime && (
        <Banner
          icon="create-outline"
          title={`Your draft from ${restoredTime}`}
          message="Check that it still holds before you save."
        />
      )}
      {scaffold.lastInspection && <PreviousFindings inspection={scaffold.lastInspection} />}
      <JobTitleCard form={form} />
      <ResultPicker
        value={values.result}
        error={form.getFieldError('result')}
        onChange={(result) => form.updateValues({ result })}
      />
      {areNotesFirst && <NotesCard form={form} />}
      <ChecklistCard
        value={values.checklist}
        onChange={(checklist) => form.updateValues({ checklist })}
      />
      <PhotosCard
        draft={form.draft}
        isCapturing={form.isCapturing}
        onCapture={form.capturePhotos}
      />
      {!areNotesFirst && <NotesCard form={form} />}
      <LocationNote location={location} />
    </Screen>
  );
});
