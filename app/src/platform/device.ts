import type { Coordinates } from '@putlog/domain';

export type Unsubscribe = () => void;

export interface DeviceClock {
  /** Uncorrected device time in epoch milliseconds. */
  getTime(): number;
  getTimeZone(): string;
}

export interface Position extends Coordinates {
  accuracyMetres: number;
  /** Device time of the measurement in epoch milliseconds. */
  measuredAt: number;
}

export type LocationResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Requests the permission when needed. Never rejects; an unanswered prompt leaves it pending. */
  getCurrentPosition(): Promise<LocationResult>;
}

/** Reports can be wrong or repeated: use them as triggers, never as conditions. */
export interface Connectivity {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  signalSuccess(): void;
  signalError(): void;
}

export interface LinkHandler {
  /** Copies `url` on the web and opens the share sheet on the phone. */
  shareUrl(url: string): Promise<'copied' | 'shared' | 'cancelled'>;
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings; null where there is none. */
  openSystemSettings: (() => Promise<void>) | null;
}

/** Coordinates the app instances that share one storage: browser tabs, or the one phone process. */
export interface InstanceCoordinator {
  /** Runs `task` while holding the lock `lockName`. Locks are not re-entrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to the subscribers of every other instance. */
  broadcast(message: string): void;
  subscribe(listener: (message: string) => void): Unsubscribe;
  /** Asks for confirmation before this instance closes, until the returned function is called. */
  guardAgainstClose(): Unsubscribe;
}
