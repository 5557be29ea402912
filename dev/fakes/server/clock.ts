import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Clock } from '@putlog/server/adapters/clock';

/** Runs at the speed of the system clock, and jumps forward only. */
export interface FakeClock extends Clock {
  advanceBy: (durationMs: number) => void;
  advanceTo: (time: Date | string | number) => void;
}

interface FakeClockOptions {
  /** Defaults to the system time. */
  startTime?: Date | string | number;
  /** Keeps the offset from the system clock across restarts. Deleting it resets the clock. */
  offsetFilePath?: string;
}

export function createFakeClock({ startTime, offsetFilePath }: FakeClockOptions = {}): FakeClock {
  let memoryOffsetMs = startTime === undefined ? 0 : new Date(startTime).getTime() - Date.now();

  function getOffsetMs(): number {
    return offsetFilePath && existsSync(offsetFilePath)
      ? Number(readFileSync(offsetFilePath, 'utf8'))
      : memoryOffsetMs;
  }

  function advanceBy(durationMs: number): void {
    if (!Number.isFinite(durationMs) || durationMs < 0) {
      throw new RangeError(`durationMs must be a non-negative number, received ${durationMs}`);
    }
    if (offsetFilePath) writeFileSync(offsetFilePath, String(getOffsetMs() + durationMs));
    else memoryOffsetMs += durationMs;
  }

  return {
    now: () => new Date(Date.now() + getOffsetMs()),
    advanceBy,
    advanceTo: (time) => advanceBy(new Date(time).getTime() - Date.now() - getOffsetMs()),
  };
}
