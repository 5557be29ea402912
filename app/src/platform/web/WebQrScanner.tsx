import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { QrScannerProps } from '../camera';
import { type CameraEvent, scanCamera } from './scanCamera';

/** TypeScript's DOM types omit the Image Capture specification's `torch`. */
interface TorchConstraintSet extends MediaTrackConstraintSet {
  torch: boolean;
}

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export function WebQrScanner({ isActive, isTorchOn, ...handlers }: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);

  const handleEvent = useEffectEvent((event: CameraEvent) => {
    if (event.type === 'starting') handlers.onStarting();
    else if (event.type === 'detect') handlers.onDetect(event.payloads);
    else if (event.type === 'failure') handlers.onFailure(event.failure);
    else {
      const capabilities = event.track.getCapabilities();
      const hasTorch = 'torch' in capabilities && Boolean(capabilities.torch);
      setTorchTrack(hasTorch ? event.track : null);
      handlers.onReady({ hasTorch });
    }
  });

  useEffect(() => {
    if (!isActive || !videoRef.current) return undefined;
    const controller = new AbortController();
    void scanCamera(videoRef.current, controller.signal, (event) => handleEvent(event));
    return () => controller.abort();
  }, [isActive]);

  useEffect(() => {
    const constraintSet: TorchConstraintSet = { torch: isTorchOn };
    // A refused torch does not stop the scan.
    torchTrack?.applyConstraints({ advanced: [constraintSet] }).catch(() => undefined);
  }, [torchTrack, isTorchOn]);

  return <video ref={videoRef} muted playsInline aria-hidden style={VIDEO_STYLE} />;
}
