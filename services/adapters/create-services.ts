import type { Services } from '../services';
import { createAccountServices } from './create-account-services';
import { createCoreServices } from './create-core-services';
import { createFileServices } from './create-file-services';
import { createMapServices } from './create-map-services';
import { createReminderServices } from './create-reminder-services';

export function createServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    ...createCoreServices(),
    ...createAccountServices({ apiUrl }),
    ...createFileServices(),
    ...createMapServices(),
    ...createReminderServices(),
  };
}
