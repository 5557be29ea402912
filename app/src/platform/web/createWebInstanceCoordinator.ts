import type { InstanceCoordinator } from '../device';

/** Coordinates the tabs that use the same `namespace`. */
export function createWebInstanceCoordinator(namespace: string): InstanceCoordinator {
  const channel = new BroadcastChannel(namespace);
  return {
    runExclusive: (lockName, task) =>
      navigator.locks.request(`${namespace}/${lockName}`, () => task()),
    broadcast: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
    guardAgainstClose() {
      // Requested only when there is data to lose, because Firefox prompts for it.
      void navigator.storage.persist();
      const requestConfirmation = (event: Event): void => event.preventDefault();
      window.addEventListener('beforeunload', requestConfirmation);
      return () => window.removeEventListener('beforeunload', requestConfirmation);
    },
  };
}
