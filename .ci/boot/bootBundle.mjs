import {runInNewContext} from 'node:vm';
import '../../jest/hermesIntl.js';
import {createFabric} from './fabric.mjs';
import {createNativeModules} from './nativeModules.mjs';
import {createStub} from './stub.mjs';

const errorLogLevel = 3;

/** Long and repeating timers do not keep Node running after the tests. */
const timers = {
  setTimeout: (callback, delayMs = 0) => {
    const timer = setTimeout(callback, delayMs);
    return delayMs > 1000 ? timer.unref() : timer;
  },
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  requestAnimationFrame: callback => setTimeout(() => callback(Date.now()), 16).unref(),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
};

/** Wraps `__d`, with which Metro defines each module, to report the modules that are evaluated. */
function observeModules(globals, onEvaluate) {
  let defineModule;
  const wrapFactory =
    (factory, moduleId) =>
    (...parameters) => {
      onEvaluate(moduleId);
      factory(...parameters);
    };
  Object.defineProperty(globals, '__d', {
    set: value => (defineModule = value),
    get: () => (factory, moduleId, dependencyIds) =>
      defineModule(wrapFactory(factory, moduleId), moduleId, dependencyIds),
  });
}

/**
 * Runs a release bundle in V8 with the globals of React Native's bridgeless runtime, until it shows
 * `expectedText`. Resolves to the ids of the evaluated modules, and rejects on any logged error.
 */
export function bootBundle(code, {platform, session, expectedText}) {
  return new Promise((resolve, reject) => {
    const moduleIds = [];
    const globals = {
      ...timers,
      Intl,
      HermesInternal: {hasPromise: () => true},
      RN$Bridgeless: true,
      RN$registerCallableModule: () => {},
      RN$LegacyInterop_UIManager_getConstants: () => ({BVLinearGradient: {NativeProps: {}}}),
      RN$handleException(error) {
        reject(error);
        return true;
      },
      nativeLoggingHook: (message, level) => level >= errorLogLevel && reject(new Error(message)),
      nativeFabricUIManager: createFabric(
        texts => texts.includes(expectedText) && resolve(moduleIds),
      ),
      __nativeComponentRegistry__hasComponent: () => true,
      __reanimatedModuleProxy: createStub({}),
      __workletsModuleProxy: createStub({}, () => ({})),
    };
    globals.nativeModuleProxy = createNativeModules({platform, session, globals});
    observeModules(globals, moduleId => moduleIds.push(moduleId));

    runInNewContext(code, globals, {filename: `${platform}.js`});
    globals.RN$AppRegistry.runApplication('Ariya', {rootTag: 1, initialProps: {}, fabric: true});
  });
}
