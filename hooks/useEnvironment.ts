import { createContext, use } from 'react';

import type { AppRuntime } from '@/services/appRuntime';
import type { PlatformComponents, PlatformServices } from '@/types/platform';

/** What an entry point provides. Unlike the services, it exists before and after startup. */
export interface Environment {
  platform: PlatformServices;
  components: PlatformComponents;
  runtime: AppRuntime;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (environment === null) throw new Error('useEnvironment needs an EnvironmentContext provider.');
  return environment;
}
