// Stands in for expo-notifications' native modules, in the shapes that their Kotlin and Swift sources give.
// The library's own JavaScript runs on top, so a trigger that it would misread is caught.
import { Platform } from 'react-native';

const android = Platform.OS === 'android';
const MOST_KEPT = 64;

/** Nothing fires until a test calls `deliver`, so any alarm can run late. */
export const os = {
  responseListeners: new Set(),

  reset() {
    Object.assign(this, {
      requests: new Map(),
      channels: new Map(),
      categories: new Map(),
      presented: [],
      /** The id of each notification that was ever shown. */
      alerts: [],
      /** Each call that schedules or cancels. */
      changes: [],
      /** May throw in a call's place, or hold it up. */
      beforeCall() {},
      prompts: 0,
      lastResponse: null,
      permission: { status: 'granted', granted: true, canAskAgain: true },
    });
  },

  deliver(id) {
    const notification = present(this.requests.get(id));
    this.requests.delete(id);
    return notification;
  },

  buttonsOf({ request }) {
    return this.categories.get(request.content.categoryIdentifier);
  },

  respond(notification, actionIdentifier = 'default') {
    this.lastResponse = {
      actionIdentifier,
      notification: { ...notification, request: asReadBack(notification.request) },
    };
    this.responseListeners.forEach((listener) => listener(this.lastResponse));
  },
};

function present(request) {
  const notification = { date: os.alerts.push(request.identifier), request };
  os.presented = [
    ...os.presented.filter((shown) => shown.request.identifier !== request.identifier),
    notification,
  ];
  return notification;
}

function asReadBack({ identifier, content: { data, ...content }, trigger }) {
  if (android) {
    return {
      identifier,
      content: { ...content, dataString: JSON.stringify(data) },
      trigger: { type: 'date', value: trigger.timestamp },
    };
  }
  const { type, repeats, ...dateComponents } = trigger ?? {};
  return { identifier, content: { ...content, data }, trigger: { type, repeats, dateComponents } };
}

function fallible(calls) {
  const guard =
    (name, call) =>
    async (...args) => {
      await os.beforeCall(name, ...args);
      return call(...args);
    };
  return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, guard(name, call)]));
}

export const scheduler = fallible({
  scheduleNotificationAsync(identifier, content, trigger) {
    if (android && trigger?.type === 'calendar') throw new Error('Trigger of type calendar is not supported');
    os.changes.push(`schedule ${identifier}`);
    const request = { identifier, content, trigger };
    if (os.requests.size === MOST_KEPT && !os.requests.has(identifier)) return;
    if (trigger !== null && trigger.type !== 'channel') return os.requests.set(identifier, request);
    // Showing one at once replaces its request on iOS, and leaves it armed on Android.
    if (!android) os.requests.delete(identifier);
    return present(request);
  },
  getAllScheduledNotificationsAsync: () => [...os.requests.values()].reverse().map(asReadBack),
  cancelScheduledNotificationAsync: (id) => os.changes.push(`cancel ${id}`) && os.requests.delete(id),
  cancelAllScheduledNotificationsAsync: () => os.changes.push('cancel all') && os.requests.clear(),
});

export const permissions = fallible({
  getPermissionsAsync: () => os.permission,
  requestPermissionsAsync() {
    os.prompts++;
    return (os.permission = os.answer);
  },
});

export const channels = fallible({
  getNotificationChannelAsync: (id) => os.channels.get(id) ?? null,
  deleteNotificationChannelAsync: (id) => os.channels.delete(id),
  // Of a channel that exists, Android changes only the name and the description.
  setNotificationChannelAsync: (id, { name, description, ...fixed }) =>
    os.channels.set(id, { ...(os.channels.get(id) ?? fixed), name, description }),
});

export const categories = fallible({
  setNotificationCategoryAsync: (id, actions) => os.categories.set(id, actions),
});

export const presenter = fallible({
  getPresentedNotificationsAsync: () =>
    os.presented.map((shown) => ({ ...shown, request: asReadBack(shown.request) })),
  dismissNotificationAsync(id) {
    os.presented = os.presented.filter(({ request }) => request.identifier !== id);
  },
});

export const emitter = {
  addListener(_event, listener) {
    os.responseListeners.add(listener);
    return { remove: () => os.responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => os.lastResponse,
  clearLastNotificationResponse: () => (os.lastResponse = null),
  emit() {},
};
