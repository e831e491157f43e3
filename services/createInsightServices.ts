import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';

export type InsightServices = object;

export async function createInsightServices(
  _services: CoreServices & SleepServices & AccountServices,
): Promise<InsightServices> {
  return {};
}
