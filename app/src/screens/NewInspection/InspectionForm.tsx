import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FormFooter } from '../../components/form/FormFooter';
import { Screen } from '../../components/layout/Screen';
import { useConfirm } from '../../components/overlay/useConfirm';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  discardDraft,
  openDraft,
  type QueueItem,
  type ScaffoldItem,
  useAppDispatch,
} from '../../store';
import { InspectionFields } from './InspectionFields';
import { SavedActions } from './SavedActions';
import { SavedConfirmation } from './SavedConfirmation';
import { useInspectionForm } from './useInspectionForm';
import { useLocation } from './useLocation';

interface InspectionFormProps {
  item: ScaffoldItem;
  savedItem: QueueItem | undefined;
  onSaved: (queueItem: QueueItem) => void;
}

/** The fields and then their confirmation, in one frame that Save does not mount again. */
export function InspectionForm({ item, savedItem, onSaved }: InspectionFormProps): ReactNode {
  const { scaffold, project } = item;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const location = useLocation(!savedItem);
  const scrollViewRef = useRef<ScrollView>(null);
  const form = useInspectionForm({
    scaffoldId: scaffold.id,
    isSaved: savedItem !== undefined,
    position: location?.status === 'found' ? location.position : null,
    onResultMissing: () => scrollViewRef.current?.scrollTo({ y: 0 }),
    onSaved,
  });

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

  const frameProps = { ...getScaffoldHeaderProps(project, scaffold), leading: 'close' as const };
  return savedItem ? (
    <Screen
      {...frameProps}
      title="Inspection saved"
      contentKey="saved"
      footer={<SavedActions scaffoldId={scaffold.id} />}
    >
      <SavedConfirmation item={item} savedItem={savedItem} />
    </Screen>
  ) : (
    <Screen
      {...frameProps}
      title="New inspection"
      actions={
        form.draft.updatedAt === null
          ? []
          : [{ label: 'Discard draft', icon: 'trash-outline', onPress: handleDiscard }]
      }
      scrollViewRef={scrollViewRef}
      footer={<FormFooter form={form} submitLabel="Save inspection" />}
    >
      <InspectionFields scaffold={scaffold} form={form} location={location} />
    </Screen>
  );
}
