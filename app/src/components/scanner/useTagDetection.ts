import { isTagPayload } from '@putlog/domain';
import { useEffect, useRef } from 'react';

/** Another QR code in view is reported only when no tag is detected within this time. */
const FOREIGN_CODE_DELAY_MS = 1500;

/**
 * Returns a handler for camera frames that calls `onPayload` once, and then not again until
 * `isEnabled` has been false.
 */
export function useTagDetection(
  isEnabled: boolean,
  onPayload: (payload: string) => void,
): (payloads: string[]) => void {
  const isLocked = useRef(false);
  const foreignCodeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    isLocked.current = !isEnabled;
    return () => {
      clearTimeout(foreignCodeTimer.current);
      foreignCodeTimer.current = undefined;
    };
  }, [isEnabled]);

  function reportPayload(payload: string): void {
    if (isLocked.current) return;
    isLocked.current = true;
    onPayload(payload);
  }

  return (payloads) => {
    const [firstPayload] = payloads;
    if (isLocked.current || firstPayload === undefined) return;
    const tagPayload = payloads.find(isTagPayload);
    if (tagPayload !== undefined) reportPayload(tagPayload);
    else
      foreignCodeTimer.current ??= setTimeout(
        () => reportPayload(firstPayload),
        FOREIGN_CODE_DELAY_MS,
      );
  };
}
