import type { Garden } from '@/lib/garden';

import { createRequiredContext } from './required-context';

export const [GardenContext, useGarden] = createRequiredContext<Garden>('GardenContext');
