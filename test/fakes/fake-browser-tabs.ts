import { createSerialTabCoordinator } from '@/services/serial-tab-coordinator';
import type { TabCoordinator } from '@/services/tab-coordinator';

import { createFakeCoreServices, type FakeCoreServices } from './fake-core-services';
import { FakeStorage } from './fake-storage';

interface Subscription {
  tab: TabCoordinator;
  topic: string;
  listener: () => void;
}

/** Tabs that share storage and locks. A message stays queued until `deliverMessages`. */
export class FakeBrowserTabs {
  private readonly storage = new FakeStorage();
  private readonly locks = createSerialTabCoordinator();
  private readonly subscriptions = new Set<Subscription>();
  private readonly queuedListeners: (() => void)[] = [];

  openTab(): FakeCoreServices {
    const tab: TabCoordinator = {
      runExclusive: this.locks.runExclusive,
      publish: (topic) => {
        for (const subscription of this.subscriptions) {
          if (subscription.tab === tab || subscription.topic !== topic) continue;
          this.queuedListeners.push(subscription.listener);
        }
      },
      subscribe: (topic, listener) => {
        const subscription = { tab, topic, listener };
        this.subscriptions.add(subscription);
        return () => this.subscriptions.delete(subscription);
      },
    };
    return { ...createFakeCoreServices(this.storage), tabCoordinator: tab };
  }

  /** Resolves after the receiving tabs have read the storage. */
  async deliverMessages(): Promise<void> {
    for (const listener of this.queuedListeners.splice(0)) listener();
    await new Promise((resolve) => setTimeout(resolve));
  }
}
