import type { Garden } from '@/lib/garden';
import type { GardenState } from '@/lib/garden-state';

import { createRequiredContext } from './required-context';

export const [GardenContext, useGarden] = createRequiredContext<Garden>('GardenContext');
export const [GardenStateContext, useGardenState] = createRequiredContext<GardenState>('GardenStateContext');
