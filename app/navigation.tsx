import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '@/components/tab-bar';
import { Column } from '@/components/ui/layout';
import { ToastSlot } from '@/components/ui/toast';
import type { ScreenProps, StackRoutes, TabRoutes } from '@/hooks/routes';

import { DayDetailScreen } from './day-detail-screen';
import { FertilizerEditorScreen } from './fertilizer-editor-screen';
import { GroupDetailScreen } from './group-detail-screen';
import { GroupEditorScreen } from './group-editor-screen';
import { CalendarScreen } from './tabs/calendar-screen';
import { FertilizersScreen } from './tabs/fertilizers-screen';
import { GroupsScreen } from './tabs/groups-screen';
import { SettingsScreen } from './tabs/settings-screen';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

/** On a phone, a covered screen is not drawn again until it is shown. */
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen name="calendar" component={CalendarScreen} />
      <Tabs.Screen name="groups" component={GroupsScreen} />
      <Tabs.Screen name="fertilizers" component={FertilizersScreen} />
      <Tabs.Screen name="settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function CalendarOverEditor({ navigation }: ScreenProps<'calendarOverEditor'>): ReactElement {
  // No tab bar keeps this one clear of the home bar.
  const { bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <CalendarScreen onBack={navigation.goBack} />
      <ToastSlot />
    </Column>
  );
}

export function Navigation(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="tabs" component={TabScreens} />
      <Stack.Screen name="dayDetail" component={DayDetailScreen} />
      <Stack.Screen name="groupDetail" component={GroupDetailScreen} />
      <Stack.Screen name="groupEditor" component={GroupEditorScreen} />
      <Stack.Screen name="fertilizerEditor" component={FertilizerEditorScreen} />
      <Stack.Screen name="calendarOverEditor" component={CalendarOverEditor} />
    </Stack.Navigator>
  );
}
