import '@expo/metro-runtime';

import { createRootComponent } from '@/components/app/createRootComponent';
import { EnvironmentContext } from '@/hooks/useEnvironment';
import { createAppRuntime } from '@/services/appRuntime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { BrowserShareSheet } from './browser/BrowserShareSheet';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevControls } from './devControls';
import { DevMenu } from './menu/DevMenu';

const platform = createBrowserServices();
const runtime = createAppRuntime(platform);
const components = { DatePicker: BrowserDatePicker, TimePicker: BrowserTimePicker };
const environment = { platform, runtime, components };
const controls = createDevControls(platform, runtime);
const Root = createRootComponent(environment);

// For Playwright and the browser console.
Object.assign(globalThis, { devControls: controls });

function DevRoot(): ReactNode {
  return (
    <EnvironmentContext value={environment}>
      <Root />
      <DevMenu controls={controls} />
      <BrowserShareSheet documentSharing={platform.documentSharing} />
    </EnvironmentContext>
  );
}

registerRootComponent(DevRoot);
