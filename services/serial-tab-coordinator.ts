import type { TabCoordinator } from './tab-coordinator';

/** For a single instance: locks are promise queues, and there is no other instance to notify. */
export function createSerialTabCoordinator(): TabCoordinator {
  const queueTails = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, operation) {
      const result = (queueTails.get(lockName) ?? Promise.resolve()).then(operation);
      queueTails.set(
        lockName,
        result.catch(() => undefined),
      );
      return result;
    },
    publish: () => undefined,
    subscribe: () => () => undefined,
  };
}
