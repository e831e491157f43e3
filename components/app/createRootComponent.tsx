import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { EnvironmentContext, type Environment } from '@/hooks/useEnvironment';

const routeContext = require.context('../../app');

/** Starts the services at once, before React renders. */
export function createRootComponent(environment: Environment): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  void environment.runtime.start();

  return function Root(): ReactNode {
    return (
      <EnvironmentContext value={environment}>
        <ExpoRoot context={routeContext} />
      </EnvironmentContext>
    );
  };
}
