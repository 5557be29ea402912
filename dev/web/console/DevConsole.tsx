import { DEFAULT_TIME_ZONE, formatZonedTime } from '@putlog/domain';
import { type ReactElement, useState } from 'react';
import { DEMO_PASSWORD } from '../../demo/logins';
import type { FrameControls } from '../frame/frameControls';
import { ClockCard } from './ClockCard';
import { EmailsCard } from './EmailsCard';
import { LoginsCard } from './LoginsCard';
import { PhoneFrame } from './PhoneFrame';
import { TagsCard } from './TagsCard';
import { useConsoleState } from './useConsoleState';

export function DevConsole(): ReactElement {
  const { state, isServerUnreachable, refetchState } = useConsoleState();
  const [controls, setControls] = useState<FrameControls | null>(null);
  const [isConnected, setIsConnected] = useState(true);
  const timeZone = state?.snapshot?.company.timeZone ?? DEFAULT_TIME_ZONE;

  return (
    <>
      <header className="page-header">
        <img src="/favicon.svg" alt="" width="32" height="32" />
        <h1>
          Putlog <small>Dev console</small>
        </h1>
        {isServerUnreachable && <p role="alert">The dev server is not answering.</p>}
        <a href="/" target="_blank">
          Open the web app
        </a>
      </header>
      <main>
        <PhoneFrame
          time={state ? formatZonedTime(state.now, timeZone, 'HH:mm') : ''}
          isConnected={isConnected}
          onConnectedChange={(value) => {
            setIsConnected(value);
            controls?.setConnected(value);
          }}
          onReady={(frameControls) => {
            frameControls.setConnected(isConnected);
            setControls(frameControls);
          }}
        />
        {state && (
          <>
            <TagsCard
              snapshot={state.snapshot}
              now={state.now}
              onScan={(code) => void controls?.scanTag(code)}
            />
            <div className="tool-column">
              <LoginsCard
                userName={state.snapshot?.user.name}
                isDisabled={!controls || state.snapshot !== null}
                onSignIn={(email) => void controls?.signIn(email, DEMO_PASSWORD)}
              />
              <ClockCard
                now={state.now}
                timeZone={timeZone}
                onChange={() => {
                  refetchState();
                  controls?.triggerSync();
                }}
              />
              <EmailsCard emails={state.emails} />
            </div>
          </>
        )}
      </main>
    </>
  );
}
