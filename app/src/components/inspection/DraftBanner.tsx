import { isUseProhibited, STATUS_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { type Draft, selectResumableDrafts, selectScaffold, useAppSelector } from '../../store';
import { Banner } from '../ui/Banner';

function hasProhibitingResult({ values: { result } }: Draft): boolean {
  return result !== null && isUseProhibited(result);
}

/**
 * Offers an unsaved inspection of `scaffoldId`, or of any scaffold: the newest one that would
 * prohibit use, or else the newest.
 */
export function DraftBanner({ scaffoldId }: { scaffoldId?: string }): ReactNode {
  const draft = useAppSelector((state) => {
    const drafts = selectResumableDrafts(state).filter(
      (candidate) =>
        (scaffoldId ?? candidate.scaffoldId) === candidate.scaffoldId &&
        selectScaffold(state, candidate.scaffoldId),
    );
    return drafts.find(hasProhibitingResult) ?? drafts[0];
  });
  const scaffold = useAppSelector((state) => draft && selectScaffold(state, draft.scaffoldId));
  if (!draft || !scaffold) return null;

  const { result } = draft.values;
  const isProhibiting = hasProhibitingResult(draft);
  return (
    <Banner
      icon="create-outline"
      tone={isProhibiting ? 'danger' : 'primary'}
      title={`Your ${result && isProhibiting ? `${STATUS_LABELS[result]} ` : ''}inspection of ${scaffold.ref} is not saved yet`}
      action={{
        label: 'Continue',
        to: { screen: 'NewInspection', params: { scaffoldId: scaffold.id } },
      }}
    />
  );
}
