import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useNavigate } from '../../navigation/useNavigate';
import { lookUpTag, useAppDispatch } from '../../store';

export type LookupProblem = 'notRecognised' | 'offline' | 'failed';

export type LookupState =
  | { status: 'idle' }
  | { status: 'busy' }
  | { status: 'unassigned'; tagCode: string }
  | { status: LookupProblem };

interface TagLookup {
  state: LookupState;
  openTag: (input: string) => Promise<void>;
  resetLookup: () => void;
}

/** Opens the screen for a scanned or typed tag, or yields the outcome for the Scanner to show. */
export function useTagLookup(): TagLookup {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigate();
  const { haptics } = usePlatformServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const latestLookupId = useRef(0);

  const resetLookup = useCallback(() => {
    latestLookupId.current += 1;
    setState({ status: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => resetLookup, [resetLookup]));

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
    const { code: tagCode, state: tagState, scaffoldId } = result.tag;
    haptics.signalSuccess();
    if (scaffoldId === null) setState({ status: 'unassigned', tagCode });
    else if (tagState === 'retired') navigate({ screen: 'ScannedTag', params: { tagCode } });
    else navigate({ screen: 'ScaffoldDetail', params: { scaffoldId, tagCode } });
  }

  return { state, openTag, resetLookup };
}
