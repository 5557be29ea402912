import { DAY_MS, formatDuration, formatZonedTime, HOUR_MS } from '@putlog/domain';
import { type ReactElement, useState } from 'react';
import { Card } from './Card';
import { advanceServerClock, runHourlyJob } from './consoleApi';

const STEP_DURATIONS_MS = [HOUR_MS, 6 * HOUR_MS, DAY_MS, 7 * DAY_MS];

interface ClockCardProps {
  now: number;
  timeZone: string;
  onChange: () => void;
}

export function ClockCard({ now, timeZone, onChange }: ClockCardProps): ReactElement {
  const [statusText, setStatusText] = useState('Forward only. To go back: npm run dev:reset');

  function reportOutcome(request: Promise<void>, successText: string): void {
    request.then(
      () => {
        setStatusText(successText);
        onChange();
      },
      (error: unknown) => setStatusText(String(error)),
    );
  }

  return (
    <Card title="Server clock" caption={timeZone}>
      <time>{formatZonedTime(now, timeZone, 'EEE d MMM yyyy, HH:mm')}</time>
      <div className="clock-steps">
        {STEP_DURATIONS_MS.map((durationMs) => {
          const duration = formatDuration(durationMs);
          const successText = `Moved on ${duration}. To go back: npm run dev:reset`;
          return (
            <button
              key={durationMs}
              className="button"
              onClick={() => reportOutcome(advanceServerClock(durationMs), successText)}
            >
              +{duration}
            </button>
          );
        })}
      </div>
      <button
        className="button primary"
        onClick={() =>
          reportOutcome(runHourlyJob(), 'The hourly job has sent the alerts that were due.')
        }
      >
        Run hourly job
      </button>
      <small role="status">{statusText}</small>
    </Card>
  );
}
