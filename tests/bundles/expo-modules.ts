// Stands in for the native modules of Expo's libraries.
import { randomUUID } from 'node:crypto';

import { installExpoGlobalPolyfill } from 'expo-modules-core/src/polyfill/dangerous-internal';

import app from '../../app.json';
import * as notifications from '../native/notification-os';
import { ignoring } from './react-native-modules';
import { createSqliteModule } from './sqlite-module';

installExpoGlobalPolyfill();

// Expo's own files in memory. It needs the global above, and the package does not export it.
const fileSystem = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');

export const eraseFiles = fileSystem.__resetMockFileSystem;

/** Modules that their libraries ask for on loading, and that the main job never calls. */
const ONLY_LOADED = [
  'ExpoApplication',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoDocumentPicker',
  'ExpoImage',
  'ExpoImageManipulator',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
  'ExpoSharing',
  'ExponentImagePicker',
];

export function createExpo(databases) {
  const modules = {
    ...Object.fromEntries(ONLY_LOADED.map((name) => [name, {}])),
    ExpoSQLite: createSqliteModule(databases),
    FileSystem: fileSystem,
    ExpoCrypto: { randomUUID },
    ExponentConstants: { manifest: app.expo, executionEnvironment: 'bare' },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-IN', languageCode: 'en', regionCode: 'IN' }],
      getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false, timeZone: process.env.TZ }],
    },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoFontLoader: { getLoadedFonts: () => [], ...ignoring('loadAsync') },
    ExpoHaptics: ignoring('impactAsync', 'notificationAsync', 'selectionAsync', 'performHapticsAsync'),
    ExpoNavigationBar: ignoring('setStyle', 'setHidden'),
    ExpoSplashScreen: ignoring('preventAutoHideAsync', 'hide'),
    ExpoSystemUI: ignoring('setBackgroundColorAsync'),

    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNotificationScheduler: notifications.scheduler,
    ExpoNotificationPermissionsModule: notifications.permissions,
    ExpoNotificationChannelManager: notifications.channels,
    ExpoNotificationCategoriesModule: notifications.categories,
    ExpoNotificationPresenter: notifications.presenter,
    ExpoNotificationsEmitter: notifications.emitter,
  };

  const { NativeModule } = globalThis.expo;
  return {
    ...globalThis.expo,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, calls]) => [name, Object.assign(new NativeModule(), calls)]),
    ),
  };
}
