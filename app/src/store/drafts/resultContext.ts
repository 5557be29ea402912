import { CLOCK_TOLERANCE_MS, HOUR_MS } from '@putlog/domain';
import type { DraftValues } from '../../services/sync/draftStorage';
import { selectNow } from '../clock/clockSlice';
import type { RootState } from '../rootReducer';
import { selectScaffold } from '../scaffolds/scaffoldSelectors';
import { selectDraft } from './draftSelectors';

const MAX_SAFE_RESULT_AGE_MS = HOUR_MS;

/** The context of a result that is chosen now. */
export function selectResultContext(
  state: RootState,
  scaffoldId: string,
): DraftValues['resultContext'] {
  return {
    chosenAt: selectNow(state),
    lastInspectionId: selectScaffold(state, scaffoldId)?.lastInspection?.id ?? null,
  };
}

/**
 * True when the draft's Safe result is too old, or was chosen before a stricter inspection was
 * known. Save dates an inspection, so it would present that result as current.
 */
export function selectHasOutdatedResult(state: RootState, scaffoldId: string): boolean {
  const { result, resultContext } = selectDraft(state, scaffoldId).values;
  if (result !== 'safe') return false;
  if (!resultContext) return true;
  // A negative age means that the clock was ahead, so the true age is unknown.
  const ageMs = selectNow(state) - resultContext.chosenAt;
  if (ageMs > MAX_SAFE_RESULT_AGE_MS || ageMs < -CLOCK_TOLERANCE_MS) return true;
  const inspection = selectScaffold(state, scaffoldId)?.lastInspection;
  if (!inspection || inspection.result === 'safe') return false;
  return inspection.id !== resultContext.lastInspectionId;
}
