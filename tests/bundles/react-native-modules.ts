// Stands in for the native modules of React Native and of the libraries that are not Expo's.
import { SCREEN } from './fabric';
import { Platform } from './platform';

const android = Platform.OS === 'android';

/** A module whose calls change nothing that the test looks at. Any other call fails, as on a phone. */
export const ignoring = (...calls) => Object.fromEntries(calls.map((call) => [call, async () => {}]));

const silentEmitter = ignoring('addListener', 'removeListeners');
const constants = (values) => ({ getConstants: () => values });
const answerNo = (answer) => answer(false);

/** Builds no graph of animated values. Each animation is over as soon as it starts. */
const nativeAnimated = new Proxy(
  { startAnimatingNode: (_id, _node, _config, end) => setTimeout(end, 0, { finished: true }) },
  { get: (calls, name) => calls[name] ?? (() => {}) },
);

export function createReactNativeModules() {
  const display = { ...SCREEN, scale: 2, fontScale: 1 };
  const insets = { top: 24, right: 0, bottom: 16, left: 0 };
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 88, patch: 2 },
      ...(android ? { Version: 35 } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
    }),
    DeviceInfo: constants({ Dimensions: { window: display, screen: display } }),
    SourceCode: constants({ scriptURL: android ? 'assets://index' : 'file:///app/main' }),
    NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => performance.timeOrigin },
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (work) =>
        Number(setTimeout(work, 0, { didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: clearTimeout,
    },
    // Each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: {},
    NativeAnimatedModule: nativeAnimated,
    NativeAnimatedTurboModule: nativeAnimated,
    AppState: { ...silentEmitter, ...constants({ initialAppState: 'active' }), getCurrentAppState() {} },
    Appearance: { ...silentEmitter, getColorScheme: () => 'light', setColorScheme() {} },
    KeyboardObserver: silentEmitter,
    LinkingManager: { ...silentEmitter, getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    ImageLoader: {},
    SoundManager: ignoring('playTouchSound'),
    StatusBarManager: {
      ...silentEmitter,
      ...constants({ HEIGHT: insets.top }),
      ...ignoring(
        'setStyle',
        'setHidden',
        'setColor',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    AccessibilityInfo: {
      isTouchExplorationEnabled: answerNo,
      isReduceMotionEnabled: answerNo,
      announceForAccessibility() {},
    },
    AccessibilityManager: {
      getCurrentVoiceOverState: answerNo,
      getCurrentReduceMotionState: answerNo,
      announceForAccessibility() {},
    },
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCSafeAreaContext: constants({ initialWindowMetrics: { frame: SCREEN, insets } }),
  };
}
