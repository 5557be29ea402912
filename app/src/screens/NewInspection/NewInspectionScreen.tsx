import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Deferred } from '../../components/layout/Deferred';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import type { QueueItem } from '../../store';
import { InspectionForm } from './InspectionForm';

function SavedStepMarker(): null {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(CommonActions.setParams({ step: 'saved' })), [navigation]);
  return null;
}

function ScaffoldRedirect({ scaffoldId }: { scaffoldId: string }): null {
  const { replace } = useNavigate();
  useFocusEffect(
    useCallback(
      () => replace({ screen: 'ScaffoldDetail', params: { scaffoldId } }),
      [replace, scaffoldId],
    ),
  );
  return null;
}

export default function NewInspectionScreen({ route }: ScreenProps<'NewInspection'>): ReactNode {
  const { scaffoldId, step } = route.params;
  const [lastSavedItem, setLastSavedItem] = useState<QueueItem>();
  const savedItem = lastSavedItem?.request.scaffoldId === scaffoldId ? lastSavedItem : undefined;
  // A reload has discarded the confirmation.
  if (step === 'saved' && !savedItem) return <ScaffoldRedirect scaffoldId={scaffoldId} />;
  return (
    <>
      <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
        {(item) => <InspectionForm item={item} savedItem={savedItem} onSaved={setLastSavedItem} />}
      </ScaffoldLoader>
      {savedItem && (
        <Deferred>
          <SavedStepMarker />
        </Deferred>
      )}
    </>
  );
}
