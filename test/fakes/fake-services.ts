import { createFakeAccountServices } from './fake-account-services';
import { createFakeCoreServices } from './fake-core-services';
import { createFakeFileServices } from './fake-file-services';
import { createFakeMapServices } from './fake-map-services';
import { createFakeReminderServices } from './fake-reminder-services';

export type FakeServices = ReturnType<typeof createFakeCoreServices> &
  ReturnType<typeof createFakeAccountServices> &
  ReturnType<typeof createFakeFileServices> &
  ReturnType<typeof createFakeMapServices> &
  ReturnType<typeof createFakeReminderServices>;

export function createFakeServices(): FakeServices {
  const coreServices = createFakeCoreServices();
  return {
    ...coreServices,
    ...createFakeAccountServices(),
    ...createFakeFileServices(),
    ...createFakeMapServices(),
    ...createFakeReminderServices(coreServices.clock),
  };
}
