import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Clock } from '../../../server/src/adapters/clock';

/** Runs at the speed of the system clock, and jumps forward only. */
export interface FakeClock extends Clock {
  advanceBy: (durationMs: number) => void;
  advanceTo: (time: Date | string | number) => void;
}

interface FakeClockOptions {
  /** Defaults to the system time. */
  startTime?: Date | string | number;
  /** The file that keeps the offset from the system clock across restarts. */
  offsetFilePath?: string;
}

export function createFakeClock({ startTime, offsetFilePath }: FakeClockOptions = {}): FakeClock {
  let offsetMs = startTime === undefined ? 0 : new Date(startTime).getTime() - Date.now();
  if (offsetFilePath && existsSync(offsetFilePath)) {
    offsetMs = Number(readFileSync(offsetFilePath, 'utf8'));
  }

  function advanceBy(durationMs: number): void {
    if (!Number.isFinite(durationMs) || durationMs < 0) {
      throw new RangeError(`durationMs must be a non-negative number, received ${durationMs}`);
    }
    offsetMs += durationMs;
    if (offsetFilePath) writeFileSync(offsetFilePath, String(offsetMs));
  }

  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy,
    advanceTo: (time) => advanceBy(new Date(time).getTime() - Date.now() - offsetMs),
  };
}
