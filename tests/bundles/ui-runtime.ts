// Stands in for the native side of Reanimated and Worklets. As on a phone, each worklet is copied with its
// closure into a second runtime and run there, so one that lost something in bundling fails.
import { createContext, runInContext } from 'node:vm';

import reanimatedFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';
import workletsFlags from 'react-native-worklets/src/featureFlags/staticFlags.json';

import { requestFrame } from './fabric';
import { ignoring } from './react-native-modules';

/** A value on its way between the runtimes. It is built once, when it is first needed. */
function parcel(build) {
  let built;
  return { __serializableRef: true, open: () => (built ??= build()) };
}

const open = (value) => value.open();
const asItIs = (value) => parcel(() => value);

export function createUiRuntime(runtime) {
  const microtasks = [];

  function drainMicrotasks() {
    while (microtasks.length > 0) microtasks.shift()();
  }

  const ui = createContext({
    _WORKLET: true,
    __RUNTIME_KIND: 2,
    performance,
    HermesInternal: { enqueueJob: (job) => microtasks.push(job) },
    __drainMicrotasks: drainMicrotasks,
    __nativeRequestAnimationFrame: requestFrame,
    _getAnimationTimestamp: () => performance.now(),
    _updateProps() {},
    _maybeFlushUIUpdatesQueue() {},
  });
  ui.global = runInContext('globalThis', ui);
  // Values go back to the app's runtime as they are.
  for (const type of ['Undefined', 'Null', 'Boolean', 'Number', 'String', 'Array', 'Object'])
    ui[`_createSerializable${type}`] = (value) => value;

  const openValues = (object) =>
    ui.global.Object.fromEntries(Object.entries(object).map(([key, value]) => [key, open(value)]));

  const worklets = {
    loadUnpackersWithCode(...sources) {
      // Each unpacker comes as its code, its location and its source map.
      for (const code of sources.filter((_, index) => index % 3 === 0)) runInContext(`(${code})()`, ui);
    },
    createSerializableUndefined: asItIs,
    createSerializableNull: () => asItIs(null),
    createSerializableBoolean: asItIs,
    createSerializableNumber: asItIs,
    createSerializableString: asItIs,
    createSerializableHostObject: asItIs,
    createSerializableRegExp: (source, flags) => asItIs(new RegExp(source, flags)),
    createSerializableArray: (items) => parcel(() => items.map(open)),
    createSerializableSet: (items) => parcel(() => new ui.global.Set(items.map(open))),
    createSerializableMap: (keys, values) =>
      parcel(() => new ui.global.Map(keys.map((key, index) => [open(key), open(values[index])]))),
    createSerializableObject: (object) => parcel(() => openValues(object)),
    createSerializableWorklet: (worklet) => parcel(() => ui.__valueUnpacker(openValues(worklet))),
    createSerializableNonWorkletFunction: (original) =>
      parcel(() => Object.assign(ui.__remoteFunctionUnpacker(), { original })),
    createShareable: (_host, initial, _atOnce, decorate) =>
      parcel(() => ui.__shareableHostUnpacker(open(initial), open(decorate))),

    createSynchronizable(value, isFixed) {
      const cell = { value };
      return { cell, ...parcel(() => ui.__synchronizableUnpacker({ cell }, isFixed)) };
    },
    synchronizableGetDirty: ({ cell }) => cell.value,
    synchronizableSetDirty: ({ cell }, value) => (cell.value = value),

    runOnUISync: (worklet) => open(worklet)(),
    scheduleOnUI: (jobs, argumentLists) =>
      setTimeout(() => {
        open(jobs).forEach((job, index) => job(...open(argumentLists)[index]));
        drainMicrotasks();
      }),
    scheduleOnRN: ({ original }, values) => setTimeout(() => original(...(values ?? []))),
    getStaticFeatureFlag: (name) => workletsFlags[name],
    ...ignoring('setDynamicFeatureFlag', 'getUIRuntimeHolder', 'getUISchedulerHolder'),
  };
  ui.__workletsModuleProxy = worklets;

  const reanimated = {
    getStaticFeatureFlag: (name) => reanimatedFlags[name],
    getSettledUpdates: () => [],
    ...ignoring(
      'setDynamicFeatureFlag',
      'setCSSEventHandler',
      'markNodeAsRemovable',
      'unmarkNodeAsRemovable',
      'setViewStyle',
      'registerCSSKeyframes',
      'unregisterCSSKeyframes',
      'applyCSSAnimations',
      'unregisterCSSAnimations',
      'unregisterCSSTransition',
    ),
  };

  return {
    WorkletsModule: { installTurboModule: () => (runtime.__workletsModuleProxy = worklets), start() {} },
    ReanimatedModule: { installTurboModule: () => (runtime.__reanimatedModuleProxy = reanimated) },
  };
}
