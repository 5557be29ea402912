import { formatTagCode, parseTagCode } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { getErrorMessage } from '../../store';
import { Overlay } from '../overlay/Overlay';
import { useToast } from '../overlay/useToast';
import { Button } from '../ui/Button';
import { ScannerView } from './ScannerView';
import { useCameraState } from './useCameraState';
import { useTagDetection } from './useTagDetection';

interface CodeScannerProps {
  onPayload: (payload: string) => void;
  onClose: () => void;
}

function CodeScanner({ onPayload, onClose }: CodeScannerProps): ReactNode {
  const camera = useCameraState(true);
  const handleDetect = useTagDetection(true, onPayload);
  return (
    <ScannerView
      camera={camera}
      onDetect={handleDetect}
      onClose={onClose}
      manualEntry={
        camera.failureMessage !== undefined && (
          <Button label="Type the code instead" size="large" onPress={onClose} />
        )
      }
    />
  );
}

interface ScanTagButtonProps {
  label: string;
  /** Receives the code as it is printed on the tag. */
  onScan: (printedCode: string) => void;
}

/** Reads one tag into a form, without leaving it. */
export function ScanTagButton({ label, onScan }: ScanTagButtonProps): ReactNode {
  const { haptics } = usePlatformServices();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const closeScanner = (): void => setIsOpen(false);

  function handlePayload(payload: string): void {
    const code = parseTagCode(payload);
    closeScanner();
    if (code === null) {
      showToast(getErrorMessage({ code: 'TAG_NOT_FOUND' }), 'danger');
      return;
    }
    haptics.signalSuccess();
    onScan(formatTagCode(code));
  }

  return (
    <>
      <Button
        label={label}
        icon="scan"
        variant="accent"
        size="large"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay accessibilityLabel={label} onClose={closeScanner}>
          <CodeScanner onPayload={handlePayload} onClose={closeScanner} />
        </Overlay>
      )}
    </>
  );
}
