import { createReminders } from '@/utils/notifications';

import { Phone } from '../support/phone';
import { os } from './notification-os';

jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => jest.requireActual('./notification-os').scheduler,
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => jest.requireActual('./notification-os').permissions,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => jest.requireActual('./notification-os').channels,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => jest.requireActual('./notification-os').presenter,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => jest.requireActual('./notification-os').emitter,
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock(
  'expo-notifications/build/NotificationCategoriesModule',
  () => jest.requireActual('./notification-os').categories,
);
jest.mock('expo-notifications/build/BackgroundNotificationTasksModule', () => ({}));
jest.mock('expo-notifications/build/BadgeModule', () => ({}));
jest.mock('expo-notifications/build/PushTokenManager', () => ({}));
jest.mock('expo-notifications/build/ServerRegistrationModule', () => ({}));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  addListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

/** A new process, whose reminders go through the real adapter to the stand-in OS. */
export function restart(phone) {
  os.beforeCall = () => {};
  phone.reminders = createReminders();
  return phone.launch();
}

export async function phoneOnRealAdapter() {
  os.reset();
  const phone = await Phone.planted();
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  await restart(phone);
  return phone;
}
