/** `blocked` means that only the system settings can grant the permission. */
export type CameraFailure = 'denied' | 'blocked' | 'absent' | 'failed';

/** The scanner view fills its parent and requests the camera permission itself. */
export interface QrScannerProps {
  /** The camera is released while false. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the permission is granted; the start-up timeout runs from here to `onReady`. */
  onStarting: () => void;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  /** Called for every frame that holds a QR code, with the text of each code. */
  onDetect: (payloads: string[]) => void;
  onFailure: (failure: CameraFailure) => void;
}

export type PhotoSource = 'camera' | 'library';

export interface CapturedPhoto {
  /**
   * Returns the temporary URI of an image of at most 1600 px. Throws a PlatformError
   * when this file is unusable.
   */
  getUri(): Promise<string> | string;
}

export interface PhotoCapture {
  /** The sources that this device offers, the preferred one first. */
  sources: readonly PhotoSource[];
  /**
   * Returns every selected file, or none when the user cancels. Not every picker enforces
   * `maxCount`, so the result can be longer. Rejects with a PlatformError.
   */
  capturePhotos(source: PhotoSource, maxCount: number): Promise<CapturedPhoto[]>;
}
