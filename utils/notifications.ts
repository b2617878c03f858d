// By name, so that the bundle leaves out the push code.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  deleteNotificationChannelAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  BUTTON_SETS,
  dateOfReminder,
  type Labels,
  type Message,
  type Permission,
  type Reminder,
  type Reminders,
} from '@/lib/reminders/reminders';
import { dateParts } from '@/lib/time/dates';

import { logError } from './log';

/** Android cannot add vibration to a channel that exists, so the one that vibrates has its own id. */
const CHANNEL_ID = 'feeding-reminders-2';
const CHANNEL_WITHOUT_VIBRATION = 'feeding-reminders';
/** A time that passes while the call is under way is dropped by Android and refused by iOS. */
const MIN_LEAD_MS = 5000;

const android = Platform.OS === 'android';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerFor({ id, fireAt, date, time }: Reminder): NotificationTriggerInput {
  if (!Number.isFinite(fireAt)) throw new Error(`Reminder ${id} has no valid time`);
  const { DATE, CALENDAR } = SchedulableTriggerInputTypes;
  const soonest = Date.now() + MIN_LEAD_MS;
  if (android || fireAt < soonest)
    return { type: DATE, date: Math.max(fireAt, soonest), channelId: CHANNEL_ID };
  // With no zone given, iOS follows the wall clock wherever the phone goes. Android has no such trigger.
  const [year, monthIndex, day] = dateParts(date);
  const [hour, minute] = time.split(':').map(Number);
  return { type: CALENDAR, year, month: monthIndex + 1, day, hour, minute };
}

async function request(
  { id, title, body, ...data }: Message & Partial<Reminder>,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    // The two systems hand triggers back in different shapes, so the time travels as data.
    content: { title, body, sound: true, data, ...(data.buttons && { categoryIdentifier: data.buttons }) },
    trigger,
  });
}

function reminderFrom({ identifier, content }: NotificationRequest): Reminder {
  const data = content.data as Omit<Reminder, keyof Message>;
  return { ...data, id: identifier, title: content.title ?? '', body: content.body ?? '' };
}

async function isBlocked(channelId: string): Promise<boolean> {
  // In Expo Go the channel calls throw. Android then shows reminders on a channel of its own.
  const channel = await getNotificationChannelAsync(channelId).catch(logError);
  return channel?.importance === AndroidImportance.NONE;
}

async function interpret(answer: NotificationPermissionsStatus): Promise<Permission> {
  // Not `granted`, which on Android stays true while the app's notifications are switched off.
  const allowed = answer.status === 'granted' || answer.ios?.status === IosAuthorizationStatus.PROVISIONAL;
  if (!allowed) return answer.canAskAgain && !answer.granted ? 'unasked' : 'denied';
  return android && (await isBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function getPermission(): Promise<Permission> {
  return interpret(await getPermissionsAsync());
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  if ((await getPermission()) === 'granted') return 'granted';
  const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await interpret(answer)) === 'granted' ? 'granted' : 'denied';
}

async function setLabels(labels: Labels): Promise<void> {
  for (const [category, buttons] of Object.entries(BUTTON_SETS)) {
    // Without the app in front, iOS may never hand over the response.
    const options = { opensAppToForeground: true };
    const actions = buttons.map((identifier) => ({ identifier, buttonTitle: labels[identifier], options }));
    await setNotificationCategoryAsync(category, actions).catch(logError);
  }
  if (!android) return;
  // A grower who silenced or blocked the earlier channel keeps that choice.
  const earlier = await getNotificationChannelAsync(CHANNEL_WITHOUT_VIBRATION);
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: labels.channel,
    description: labels.channelDescription,
    importance: earlier?.importance ?? AndroidImportance.HIGH,
    enableVibrate: true,
  });
  if (earlier) await deleteNotificationChannelAsync(CHANNEL_WITHOUT_VIBRATION);
}

export function createReminders(): Reminders {
  const handled = new Map<string, Promise<void>>();

  const onResponse: Reminders['onResponse'] = (listener) => {
    async function handle(response: NotificationResponse | null): Promise<void> {
      if (!response) return;
      const { notification, actionIdentifier } = response;
      const { id, digest } = reminderFrom(notification.request);
      // The one that launched the app can arrive both as the stored response and as an event.
      const occasion = [id, notification.date, actionIdentifier].join();
      const button = BUTTON_SETS.doneOrTomorrow.find((name) => name === actionIdentifier) ?? null;
      if (!handled.has(occasion)) handled.set(occasion, listener({ id, digest, button }));
      try {
        await handled.get(occasion);
      } catch (error) {
        // Nothing was written, so the button may be pressed again.
        handled.delete(occasion);
        throw error;
      } finally {
        clearLastNotificationResponse();
      }
      // Android leaves it in the tray after a button.
      await dismissNotificationAsync(id);
    }

    const subscription = addNotificationResponseReceivedListener(
      (response) => void handle(response).catch(logError),
    );
    handle(getLastNotificationResponse()).catch(logError);
    return () => subscription.remove();
  };

  return {
    hibernates: android,
    getPermission,
    requestPermission,
    setLabels,
    onResponse,
    cancel: (id) => cancelScheduledNotificationAsync(id),
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => dismissNotificationAsync(id),
    openSystemSettings: () => Linking.openSettings(),
    // A trigger with only a channel fires at once.
    showNow: (message) => request(message, android ? { channelId: CHANNEL_ID } : null),
    async schedule(items) {
      for (const item of items) await request(item, triggerFor(item));
    },
    async getPending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.filter(({ identifier }) => dateOfReminder(identifier) !== null).map(reminderFrom);
    },
    async getDelivered() {
      return (await getPresentedNotificationsAsync()).map((shown) => reminderFrom(shown.request));
    },
  };
}
