import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import type { CameraFailure, QrScannerProps } from '../../../app/src/platform/camera';
import { createEmitter } from '../../../app/src/platform/createEmitter';

export interface FakeQrScanner {
  Component: ComponentType<QrScannerProps>;
  /** The outcome of the next start-up. With `pending`, the camera never becomes ready. */
  startupOutcome: 'ready' | 'pending' | CameraFailure;
  isActive: () => boolean;
  /** Delivers one camera frame that holds the QR codes `payloads` to the active view. */
  emitFrame: (payloads: string[]) => void;
}

/** `preview` is rendered in place of the camera image. */
export function createFakeQrScanner(preview: ReactNode = null): FakeQrScanner {
  const frames = createEmitter<string[]>();

  function reportStartup({ onStarting, onReady, onFailure }: QrScannerProps): void {
    const outcome = scanner.startupOutcome;
    if (outcome === 'ready' || outcome === 'pending') onStarting();
    else onFailure(outcome);
    if (outcome === 'ready') onReady({ hasTorch: true });
  }

  function FakeQrScannerView(props: QrScannerProps): ReactNode {
    const { isActive, onDetect } = props;
    const startCamera = useEffectEvent(() => reportStartup(props));
    useEffect(() => {
      if (isActive) startCamera();
    }, [isActive]);
    useEffect(() => (isActive ? frames.subscribe(onDetect) : undefined), [isActive, onDetect]);
    return preview;
  }

  const scanner: FakeQrScanner = {
    Component: FakeQrScannerView,
    startupOutcome: 'ready',
    isActive: () => frames.getListenerCount() > 0,
    emitFrame: frames.emit,
  };
  return scanner;
}
