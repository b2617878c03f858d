import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { logError } from '@/utils/log';

import { App } from './app';
import { openDeviceServices } from './device-services';

preventAutoHideAsync().catch(logError);

export function Root(): ReactElement {
  return <App openServices={openDeviceServices} />;
}
