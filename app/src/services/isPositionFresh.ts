import { MINUTE_MS } from '@putlog/domain';
import type { Position } from '../platform/device';

/** Long enough to inspect a large scaffold after the form has measured the position. */
const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

export function isPositionFresh({ measuredAt }: Position, deviceTime: number): boolean {
  return Math.abs(deviceTime - measuredAt) <= MAX_POSITION_AGE_MS;
}
