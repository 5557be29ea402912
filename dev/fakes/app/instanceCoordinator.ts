import { createEmitter } from '../../../app/src/platform/createEmitter';
import type { InstanceCoordinator } from '../../../app/src/platform/device';

export interface FakeInstanceCoordinator extends InstanceCoordinator {
  closeGuardCount: number;
  /** Returns the coordinator of another instance that shares this one's locks and messages. */
  createPeer: () => FakeInstanceCoordinator;
}

export function createFakeInstanceCoordinator(): FakeInstanceCoordinator {
  const lastTasksByLockName = new Map<string, Promise<unknown>>();
  const channel = createEmitter<{ sender: InstanceCoordinator; message: string }>();

  function createPeer(): FakeInstanceCoordinator {
    const coordinator: FakeInstanceCoordinator = {
      closeGuardCount: 0,
      createPeer,
      runExclusive: (lockName, task) => {
        const result = Promise.allSettled([lastTasksByLockName.get(lockName)]).then(() => task());
        lastTasksByLockName.set(lockName, result);
        return result;
      },
      broadcast: (message) => channel.emit({ sender: coordinator, message }),
      subscribe: (listener) =>
        channel.subscribe(({ sender, message }) => {
          if (sender !== coordinator) listener(message);
        }),
      guardAgainstClose: () => {
        coordinator.closeGuardCount += 1;
        return () => {
          coordinator.closeGuardCount -= 1;
        };
      },
    };
    return coordinator;
  }

  return createPeer();
}
