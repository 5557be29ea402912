/** The source of business time. Tokens, signed URLs and rate limits use system time instead. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
