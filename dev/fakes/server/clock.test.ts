import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@putlog/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createFakeClock } from './clock';

const getOffsetDays = (clock) => (clock.now().getTime() - Date.now()) / DAY_MS;

test('refuses to move backwards', () => {
  const clock = createFakeClock();
  clock.advanceTo(Date.now() + DAY_MS);

  expect(() => clock.advanceTo(Date.now())).toThrow(RangeError);
  expect(getOffsetDays(clock)).toBeCloseTo(1);
});

test('keeps its offset across a restart until the offset file is deleted', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'putlog-clock-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const offsetFilePath = path.join(directory, 'offset');
  createFakeClock({ offsetFilePath }).advanceBy(2 * DAY_MS);

  const restartedClock = createFakeClock({ offsetFilePath });
  expect(getOffsetDays(restartedClock)).toBeCloseTo(2);
  await rm(offsetFilePath);
  expect(getOffsetDays(restartedClock)).toBeCloseTo(0);
});
