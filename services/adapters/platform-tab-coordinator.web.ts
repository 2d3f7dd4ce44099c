import type { TabCoordinator } from '../tab-coordinator';

/** Web Locks need a secure context: HTTPS or localhost. */
export function createPlatformTabCoordinator(): TabCoordinator {
  const channel = new BroadcastChannel('tickover');
  return {
    runExclusive: async (lockName, operation) => await navigator.locks.request(lockName, operation),
    publish: (topic) => channel.postMessage(topic),
    subscribe(topic, listener) {
      const handleMessage = (event: MessageEvent): void => {
        if (event.data === topic) listener();
      };
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
