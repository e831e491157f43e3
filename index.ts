import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/components/app/createRootComponent';
import { createDeviceServices } from '@/platform/createDeviceServices';
import { DatePicker } from '@/platform/pickers/DatePicker';
import { TimePicker } from '@/platform/pickers/TimePicker';
import { createAppRuntime } from '@/services/appRuntime';

const platform = createDeviceServices();
const runtime = createAppRuntime(platform);

registerRootComponent(
  createRootComponent({ platform, runtime, components: { DatePicker, TimePicker } }),
);
