import { type ComponentProps, type ReactNode, useDeferredValue, useState } from 'react';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import type { ScreenProps } from '../../navigation/routes';
import type { QueueItem } from '../../store';
import { InspectionForm } from './InspectionForm';
import { SavedConfirmation } from './SavedConfirmation';

/** Save changes `item` just before the confirmation replaces the form, so that render is skipped. */
function DeferredInspectionForm({
  item,
  onSaved,
}: ComponentProps<typeof InspectionForm>): ReactNode {
  return <InspectionForm item={useDeferredValue(item)} onSaved={onSaved} />;
}

export default function NewInspectionScreen({ route }: ScreenProps<'NewInspection'>): ReactNode {
  const { scaffoldId } = route.params;
  const [savedItem, setSavedItem] = useState<QueueItem>();
  return (
    <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
      {(item) =>
        savedItem?.request.scaffoldId === scaffoldId ? (
          <SavedConfirmation item={item} savedItem={savedItem} />
        ) : (
          <DeferredInspectionForm item={item} onSaved={setSavedItem} />
        )
      }
    </ScaffoldLoader>
  );
}
