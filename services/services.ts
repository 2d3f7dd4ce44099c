import type { AccountServices } from './account-services';
import type { CoreServices } from './core-services';
import type { FileServices } from './file-services';
import type { MapServices } from './map-services';
import type { ReminderServices } from './reminder-services';

/** Everything that the app needs from the device and the network. */
export type Services = CoreServices &
  AccountServices &
  FileServices &
  MapServices &
  ReminderServices;
