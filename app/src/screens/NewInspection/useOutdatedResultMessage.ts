import { useLayoutEffect, useState } from 'react';
import {
  type Draft,
  getErrorMessage,
  selectHasOutdatedResult,
  updateDraft,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/** Clears the draft's result when it is outdated, and returns the reason until one is chosen again. */
export function useOutdatedResultMessage({
  scaffoldId,
  values,
  updatedAt,
}: Draft): string | undefined {
  const dispatch = useAppDispatch();
  const isOutdated = useAppSelector((state) => selectHasOutdatedResult(state, scaffoldId));
  const [wasOutdated, setWasOutdated] = useState(false);
  const needsMessage = isOutdated || (wasOutdated && values.result === null && updatedAt !== null);
  if (needsMessage !== wasOutdated) setWasOutdated(needsMessage);

  useLayoutEffect(() => {
    if (isOutdated) dispatch(updateDraft(scaffoldId, { result: null }));
  }, [dispatch, scaffoldId, isOutdated]);
  return needsMessage ? getErrorMessage({ code: 'RESULT_OUTDATED' }) : undefined;
}
