import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';

export type MediaServices = object;

export async function createMediaServices(
  _services: CoreServices & SleepServices & AccountServices,
): Promise<MediaServices> {
  return {};
}
