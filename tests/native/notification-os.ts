// Stands in for expo-notifications' native modules, in the shapes that their Kotlin and Swift sources give.
// The library's own JavaScript runs on top, so a trigger that it would misread is caught.
import { Platform } from 'react-native';

const android = Platform.OS === 'android';

export const os = {
  requests: new Map(),
  channels: new Map(),
  presented: [],
  permission: {},
  answer: {},
  prompts: 0,
  lastResponse: null,
  tapListeners: new Set(),

  reset() {
    Object.assign(this, {
      requests: new Map(),
      channels: new Map(),
      presented: [],
      prompts: 0,
      lastResponse: null,
    });
    this.permission = { status: 'granted', granted: true, canAskAgain: true };
  },

  tap(identifier, date) {
    this.lastResponse = {
      actionIdentifier: 'default',
      notification: { date, request: { identifier, content: {} } },
    };
    this.tapListeners.forEach((listener) => listener(this.lastResponse));
  },
};

function asReadBack({ identifier, content: { data, ...content }, trigger }) {
  if (android) {
    return {
      identifier,
      content: { ...content, dataString: JSON.stringify(data) },
      trigger: { type: 'date', value: trigger.timestamp },
    };
  }
  const { type, repeats, ...dateComponents } = trigger;
  return { identifier, content: { ...content, data }, trigger: { type, repeats, dateComponents } };
}

export const scheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (android && trigger?.type === 'calendar') throw new Error('Trigger of type calendar is not supported');
    if (trigger === null || trigger.type === 'channel')
      os.presented.push({ request: { identifier, content, trigger } });
    else os.requests.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...os.requests.values()].reverse().map(asReadBack),
  cancelAllScheduledNotificationsAsync: async () => os.requests.clear(),
};

export const permissions = {
  getPermissionsAsync: async () => os.permission,
  async requestPermissionsAsync() {
    os.prompts++;
    return (os.permission = os.answer);
  },
};

export const channels = {
  getNotificationChannelAsync: async (id) => os.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    // Android keeps the importance that the channel already has.
    os.channels.set(id, { ...channel, importance: os.channels.get(id)?.importance ?? channel.importance });
  },
};

export const presenter = {
  getPresentedNotificationsAsync: async () => os.presented,
  async dismissNotificationAsync(id) {
    os.presented = os.presented.filter(({ request }) => request.identifier !== id);
  },
};

export const emitter = {
  addListener(_event, listener) {
    os.tapListeners.add(listener);
    return { remove: () => os.tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => os.lastResponse,
  clearLastNotificationResponse: () => (os.lastResponse = null),
  emit() {},
};
