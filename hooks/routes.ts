import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FertilizerForm } from '@/lib/forms/forms';
import type { Fertilizer, Group } from '@/lib/rules/model';
import type { LocalDate } from '@/lib/time/dates';

export type TabRoutes = Record<'calendar' | 'groups' | 'fertilizers' | 'settings', undefined>;

interface EditorParams {
  /** What a new record starts with: the name that was searched for. */
  name?: string;
}

export type StackRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  calendarOverEditor: undefined;
  dayDetail: { date: LocalDate };
  groupDetail: { id: string };
  groupEditor: EditorParams & { group?: Group };
  fertilizerEditor: EditorParams & { fertilizer?: Fertilizer; recovered?: FertilizerForm };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation() as NativeStackNavigationProp<StackRoutes>;
}
