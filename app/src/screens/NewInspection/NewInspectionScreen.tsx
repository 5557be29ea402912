import { type ReactNode, useState } from 'react';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import type { ScreenProps } from '../../navigation/routes';
import type { QueueItem } from '../../store';
import { InspectionForm } from './InspectionForm';

export default function NewInspectionScreen({ route }: ScreenProps<'NewInspection'>): ReactNode {
  const { scaffoldId } = route.params;
  const [savedItem, setSavedItem] = useState<QueueItem>();
  return (
    <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
      {(item) => (
        <InspectionForm
          item={item}
          savedItem={savedItem?.request.scaffoldId === scaffoldId ? savedItem : undefined}
          onSaved={setSavedItem}
        />
      )}
    </ScaffoldLoader>
  );
}
