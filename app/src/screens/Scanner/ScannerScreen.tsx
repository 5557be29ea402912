import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { ScannerView } from '../../components/scanner/ScannerView';
import { useCameraState } from '../../components/scanner/useCameraState';
import { useTagDetection } from '../../components/scanner/useTagDetection';
import { Button } from '../../components/ui/Button';
import { useNavigate } from '../../navigation/useNavigate';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { LookupSheet } from './LookupSheet';
import { ManualEntryForm } from './ManualEntryForm';
import { useTagLookup } from './useTagLookup';

/** The time that a user gets to point the camera away from a code whose sheet was closed. */
const DISMISSED_PAYLOAD_TIMEOUT_MS = 2000;

export default function ScannerScreen(): ReactNode {
  const isFocused = useIsFocused();
  const { goBack } = useNavigate();
  const camera = useCameraState(isFocused);
  const { state, openTag, resetLookup } = useTagLookup();
  const [isTyping, setIsTyping] = useState(false);
  const [lastPayload, setLastPayload] = useState<string>();
  const [dismissedPayload, setDismissedPayload] = useState<string>();
  const hasCameraFailed = camera.failureMessage !== undefined;
  useScreenTitle('Scanner');

  const handleDetect = useTagDetection(
    isFocused && !isTyping && state.status === 'idle',
    (payload) => {
      setLastPayload(payload);
      void openTag(payload);
    },
  );

  useEffect(() => {
    if (dismissedPayload === undefined) return undefined;
    const timer = setTimeout(() => setDismissedPayload(undefined), DISMISSED_PAYLOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dismissedPayload]);

  const view = (
    <ScannerView
      camera={camera}
      isBusy={state.status === 'busy'}
      onDetect={(payloads) =>
        handleDetect(payloads.filter((payload) => payload !== dismissedPayload))
      }
      onClose={goBack}
      manualEntry={
        isFocused &&
        (isTyping || hasCameraFailed) && (
          <ManualEntryForm shouldFocus={isTyping} onSubmit={openTag} />
        )
      }
    >
      {!hasCameraFailed && (
        <Button
          label={isTyping ? 'Use camera' : 'Enter code'}
          icon={isTyping ? 'scan' : 'keypad'}
          variant="overlay"
          size="large"
          onPress={() => setIsTyping(!isTyping)}
        />
      )}
      <Button
        label="Find scaffold"
        icon="search"
        variant="overlay"
        size="large"
        to={{ screen: 'Search' }}
      />
      <LookupSheet
        state={state}
        onClose={() => {
          setDismissedPayload(lastPayload);
          resetLookup();
        }}
      />
    </ScannerView>
  );
  // The screen that covers the Scanner is painted before the camera is stopped.
  const deferredView = useDeferredValue(view);
  return isFocused ? view : deferredView;
}
