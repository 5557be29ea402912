import type { Tag } from '@putlog/domain';
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { Destination } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { lookUpTag, selectTag, useAppDispatch, useAppSelector } from '../../store';

export type LookupFailure = 'notRecognised' | 'offline' | 'failed';

export type LookupState =
  | { status: 'idle' }
  | { status: 'busy' }
  | { status: 'unassigned'; tagCode: string }
  | { status: LookupFailure };

interface TagLookupControls {
  state: LookupState;
  openTag: (input: string) => Promise<void>;
  resetLookup: () => void;
}

function getTagDestination({ code: tagCode, state, scaffoldId }: Tag): Destination | null {
  if (scaffoldId === null) return null;
  return state === 'retired'
    ? { screen: 'ScannedTag', params: { tagCode } }
    : { screen: 'ScaffoldDetail', params: { scaffoldId, tagCode } };
}

/** Opens the screen for a scanned or typed tag, or yields the outcome for the Scanner to show. */
export function useTagLookup(): TagLookupControls {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigate();
  const { haptics } = usePlatformServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const latestLookupId = useRef(0);
  // Builds the memoised tag index before the first scan needs it.
  useAppSelector((rootState) => selectTag(rootState, ''));

  const resetLookup = useCallback(() => {
    latestLookupId.current += 1;
    setState({ status: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => () => startTransition(resetLookup), [resetLookup]));

  // The recheck can find that a colleague has linked a tag that the cache had as unassigned.
  const shownTag = useAppSelector((rootState) =>
    state.status === 'unassigned' ? selectTag(rootState, state.tagCode) : undefined,
  );
  useEffect(() => {
    const destination = shownTag && getTagDestination(shownTag);
    if (destination) navigate(destination);
  }, [shownTag, navigate]);

  async function openTag(input: string): Promise<void> {
    const lookupId = (latestLookupId.current += 1);
    setState({ status: 'busy' });
    const result = await dispatch(lookUpTag(input)).catch(() => ({ outcome: 'failed' }) as const);
    if (lookupId !== latestLookupId.current) return;
    if (result.outcome !== 'found') {
      haptics.signalError();
      setState({ status: result.outcome });
      return;
    }
    haptics.signalSuccess();
    const destination = getTagDestination(result.tag);
    if (destination) navigate(destination);
    else setState({ status: 'unassigned', tagCode: result.tag.code });
  }

  return { state, openTag, resetLookup };
}
