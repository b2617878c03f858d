import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { dateParts } from '@/lib/dates';
import {
  dateOfReminder,
  scheduleEach,
  type PendingReminder,
  type Permission,
  type Reminder,
  type Reminders,
} from '@/lib/reminders/reminders';

const CHANNEL_ID = 'feeding-reminders';
/** A time that passes while the call is under way is dropped by Android and refused by iOS. */
const MIN_LEAD_MS = 2000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerFor({ fireAt, date, time }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  // With no zone given, iOS follows the wall clock wherever the phone goes. Android has no such trigger.
  const [year, monthIndex, day] = dateParts(date);
  const [hour, minute] = time.split(':').map(Number);
  return { type: CALENDAR, year, month: monthIndex + 1, day, hour, minute };
}

async function scheduleOne(reminder: Reminder): Promise<void> {
  const { id, title, body, fireAt, date, time } = reminder;
  if (!Number.isFinite(fireAt)) throw new Error(`Reminder ${id} has no valid time`);
  if (fireAt - Date.now() < MIN_LEAD_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // The two systems hand triggers back in different shapes, so the time travels as data.
    content: { title, body, sound: true, data: { fireAt, date, time } },
    trigger: triggerFor(reminder),
  });
}

async function getPending(): Promise<PendingReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests
    .filter(({ identifier }) => dateOfReminder(identifier) !== null)
    .map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      ...(content.data as Pick<PendingReminder, 'fireAt' | 'date' | 'time'>),
    }));
}

async function interpret(answer: Notifications.NotificationPermissionsStatus): Promise<Permission> {
  // Not `granted`, which on Android stays true while the app's notifications are switched off.
  const allowed =
    answer.status === 'granted' || answer.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (!allowed) return answer.canAskAgain && !answer.granted ? 'unasked' : 'denied';
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

async function getPermission(): Promise<Permission> {
  return interpret(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  if ((await getPermission()) === 'granted') return 'granted';
  const answer = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await interpret(answer)) === 'granted' ? 'granted' : 'denied';
}

async function nameChannel(name: string, description: string): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, description, importance });
}

export function createReminders(): Reminders {
  const handledTaps = new Set<string>();

  // The tap that launched the app can arrive both as the stored response and as an event.
  function onTap(listener: () => void): () => void {
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      const { notification, actionIdentifier } = response;
      const tap = [notification.request.identifier, notification.date, actionIdentifier].join();
      if (!handledTaps.has(tap)) listener();
      handledTaps.add(tap);
      Notifications.clearLastNotificationResponse();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    getPending,
    onTap,
    schedule: (items) => scheduleEach(items, scheduleOne),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    openSystemSettings: () => Linking.openSettings(),
    nameChannel: Platform.OS === 'android' ? nameChannel : undefined,
    async getDelivered() {
      return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },
    async showNow(id, text) {
      // A trigger with only a channel fires at once.
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...text, sound: true },
        trigger,
      });
    },
  };
}
