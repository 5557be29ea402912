import type { ReactNode } from 'react';
import { selectResumableDrafts, selectScaffold, useAppSelector } from '../../store';
import { Banner } from '../ui/Banner';

/** Offers the newest unsaved inspection, of `scaffoldId` or of any scaffold. */
export function DraftBanner({ scaffoldId }: { scaffoldId?: string }): ReactNode {
  const scaffold = useAppSelector((state) =>
    selectResumableDrafts(state)
      .filter((draft) => scaffoldId === undefined || draft.scaffoldId === scaffoldId)
      .map((draft) => selectScaffold(state, draft.scaffoldId))
      .find(Boolean),
  );
  return (
    scaffold && (
      <Banner
        icon="create-outline"
        title={`Your inspection of ${scaffold.ref} is not saved yet`}
        action={{
          label: 'Continue',
          to: { screen: 'NewInspection', params: { scaffoldId: scaffold.id } },
        }}
      />
    )
  );
}
