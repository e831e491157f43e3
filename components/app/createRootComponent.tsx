import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { EnvironmentContext, type Environment } from '@/hooks/useEnvironment';

const routeContext = require.context('../../app');

/** Starts the services at once, so that they also run when the system launches the app with no UI. */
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
