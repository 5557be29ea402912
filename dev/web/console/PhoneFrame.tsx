import { type ReactElement, useEffect, useRef } from 'react';
import { FRAME_NAME, FRAME_READY_EVENT, type FrameControls } from '../frame/frameControls';

interface PhoneFrameProps {
  time: string;
  isConnected: boolean;
  onConnectedChange: (isConnected: boolean) => void;
  /** Called on every page load of the frame, before the app renders. */
  onReady: (controls: FrameControls) => void;
}

export function PhoneFrame({
  time,
  isConnected,
  onConnectedChange,
  onReady,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const frame = frameRef.current;
    const handleReady = (event: Event): void =>
      onReady((event as CustomEvent<FrameControls>).detail);
    frame?.addEventListener(FRAME_READY_EVENT, handleReady);
    return () => frame?.removeEventListener(FRAME_READY_EVENT, handleReady);
  }, [onReady]);

  return (
    <div className="phone">
      <div className="status-bar">
        <span>{time}</span>
        <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
          Restart app
        </button>
        <label>
          {isConnected ? 'Online' : 'Offline'}
          <input
            type="checkbox"
            role="switch"
            aria-label="Online"
            checked={isConnected}
            onChange={(event) => onConnectedChange(event.target.checked)}
          />
        </label>
      </div>
      <iframe ref={frameRef} name={FRAME_NAME} title="Putlog on a phone" src="/" />
    </div>
  );
}
