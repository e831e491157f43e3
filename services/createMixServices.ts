import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { MediaServices } from './createMediaServices';
import type { SleepServices } from './createSleepServices';

export type MixServices = object;

export async function createMixServices(
  _services: CoreServices & SleepServices & AccountServices & MediaServices,
): Promise<MixServices> {
  return {};
}
