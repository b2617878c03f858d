import { createContext } from 'node:vm';

import { bundle, traceToSources } from './bundle';
import { createExpo } from './expo-modules';
import { createFabric, requestFrame } from './fabric';
import { createReactNativeModules } from './react-native-modules';
import { createUiRuntime } from './ui-runtime';

const CONSOLE_ERROR_LEVEL = 3;

/** Runs the release bundle from its first line, with the globals that Hermes and React Native give it. */
export async function startProcess(databases) {
  const errors = [];
  const fabric = createFabric();

  const runtime = createContext({
    Date,
    TextEncoder,
    atob,
    btoa,
    setTimeout: (...args) => Number(setTimeout(...args)),
    setInterval: (...args) => Number(setInterval(...args)),
    requestAnimationFrame: requestFrame,
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$handleException: (error) => errors.push(error),
    nativeLoggingHook: (message, level) => level === CONSOLE_ERROR_LEVEL && errors.push(message),
    nativeFabricUIManager: fabric.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    expo: createExpo(databases),
  });
  runtime.nativeModuleProxy = {
    ...createReactNativeModules(),
    ...createUiRuntime(runtime),
    NativeDOMCxx: fabric.dom,
  };

  /** Fails if the app throws or logs an error meanwhile. */
  async function run(work) {
    try {
      await work();
    } catch (error) {
      errors.push(error);
    }
    if (errors.length > 0)
      throw new Error(traceToSources(errors.map((error) => error.stack ?? error).join('\n\n')));
  }

  await run(() => {
    bundle.runInContext(runtime, { displayErrors: false });
    runtime.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {} });
  });

  return {
    globals: () => Object.keys(runtime),
    views: fabric.views,
    send: (view, type, event) => run(() => fabric.dispatch(view, type, event)),
    /** Moves the fake clock on, which runs all that the app has queued. */
    wait: (milliseconds) => run(() => jest.advanceTimersByTimeAsync(milliseconds)),
  };
}
