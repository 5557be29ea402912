import type { CameraFailure } from '../camera';

const FRAME_INTERVAL_MS = 80;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 1280, height: 720 };

const FAILURES_BY_ERROR_NAME: Partial<Record<string, CameraFailure>> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'absent',
};

export type CameraEvent =
  | { type: 'starting' }
  | { type: 'ready'; track: MediaStreamTrack }
  | { type: 'detect'; payloads: string[] }
  | { type: 'failure'; failure: CameraFailure };

/** Plays the rear camera in `video` and reports its QR codes until `signal` aborts. */
export async function scanCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onEvent: (event: CameraEvent) => void,
): Promise<void> {
  let track: MediaStreamTrack | undefined;
  signal.addEventListener('abort', () => track?.stop());

  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
    [track] = stream.getVideoTracks();
    signal.throwIfAborted();
    if (!track) throw new DOMException('The stream has no video track', 'NotFoundError');
    onEvent({ type: 'starting' });

    video.srcObject = stream;
    const [detector] = await Promise.all([
      import('./createQrDetector').then(({ createQrDetector }) => createQrDetector()),
      video.play(),
    ]);
    signal.throwIfAborted();
    onEvent({ type: 'ready', track });

    while (track.readyState === 'live') {
      const payloads = (await detector.detect(video)).map((barcode) => barcode.rawValue);
      signal.throwIfAborted();
      if (payloads.length > 0) onEvent({ type: 'detect', payloads });
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
    throw new Error('The video track ended');
  } catch (error) {
    track?.stop();
    if (signal.aborted) return;
    const failure = error instanceof Error ? FAILURES_BY_ERROR_NAME[error.name] : undefined;
    onEvent({ type: 'failure', failure: failure ?? 'failed' });
  }
}
