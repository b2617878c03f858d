import { useGardenState } from '@/contexts/garden';
import { duePairsOn, type DuePair } from '@/lib/due-pairs';

import { useToday } from './stores/now';

export function useDuePairs(): DuePair[] {
  return duePairsOn(useGardenState(), useToday());
}
