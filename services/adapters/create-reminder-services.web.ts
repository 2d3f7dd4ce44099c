import type { ReminderServices } from '../reminder-services';

async function ignoreCall(): Promise<void> {}

async function rejectNotification(taskId: string): Promise<void> {
  throw new Error(`cannot notify taskId ${taskId}: a browser has no local notifications`);
}

/** A browser cannot schedule notifications. It uses web storage, whose reminders are emails. */
export function createReminderServices(): ReminderServices {
  return {
    notifier: {
      schedule: rejectNotification,
      display: rejectNotification,
      cancel: ignoreCall,
      cancelAll: ignoreCall,
      getPending: async () => [],
      getDisplayedIds: async () => [],
      permission: async () => 'denied',
      requestPermission: async () => 'denied',
      openSystemSettings: ignoreCall,
      setLabels: ignoreCall,
      subscribe: () => () => undefined,
    },
  };
}
