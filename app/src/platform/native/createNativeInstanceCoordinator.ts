import { Mutex } from 'async-mutex';
import type { InstanceCoordinator } from '../device';

const noop = (): void => undefined;

/** A phone runs one instance of the app, so only the locks have an effect. */
export function createNativeInstanceCoordinator(): InstanceCoordinator {
  const mutexesByName: Partial<Record<string, Mutex>> = {};
  return {
    runExclusive: (lockName, task) => (mutexesByName[lockName] ??= new Mutex()).runExclusive(task),
    broadcast: noop,
    subscribe: () => noop,
    guardAgainstClose: () => noop,
  };
}
