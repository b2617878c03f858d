import type { Settings } from '@/lib/model';

import { createRequiredContext } from './required-context';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
