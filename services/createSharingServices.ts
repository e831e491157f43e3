import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';

export type SharingServices = object;

export async function createSharingServices(
  _services: CoreServices & SleepServices & AccountServices,
): Promise<SharingServices> {
  return {};
}
