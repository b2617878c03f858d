import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { logError } from '@/utils/log';

import { App } from './app';
import { createDeviceServices } from './device-services';
import { createRuntime } from './runtime';

preventAutoHideAsync().catch(logError);

const runtime = createRuntime(createDeviceServices());
void runtime.start();

export function Root(): ReactElement {
  return <App runtime={runtime} />;
}
