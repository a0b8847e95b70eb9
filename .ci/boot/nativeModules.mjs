import {nitroProxy} from './nitro.mjs';
import {createStub} from './stub.mjs';

const screenSize = {width: 390, height: 844, scale: 3, fontScale: 1};
export const safeAreaMetrics = {
  frame: {x: 0, y: 0, ...screenSize},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Startup calls these modules, but needs no result from them. */
const silentModuleNames = [
  'AriyaDevice',
  'DeviceEventManager',
  'FastImageViewModule',
  'ImageLoader',
  'ImageResizer',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeDOMCxx',
  'NativeIdleCallbacksCxx',
  'NativeReactNativeFeatureFlagsCxx',
  'Orientation',
  'QuickBase64',
  'RNCClipboard',
  'RNDatePicker',
  'RNPermissions',
  'RNShare',
  'RNSModule',
  'TcpSockets',
];

/** Answers every request with an empty page. The two platforms' signatures differ. */
function createNetworking(platform, emitEvent) {
  let lastRequestId = 0;

  function scheduleResponse(requestId) {
    setImmediate(() => {
      emitEvent('didReceiveNetworkResponse', [requestId, 200, {}]);
      emitEvent('didReceiveNetworkData', [requestId, '{"items": [], "nextCursor": null}']);
      emitEvent('didCompleteNetworkResponse', [requestId, null]);
    });
  }

  if (platform === 'android') {
    return {sendRequest: (_method, _url, requestId) => scheduleResponse(requestId)};
  }
  return {
    sendRequest(_request, reportRequestId) {
      lastRequestId += 1;
      reportRequestId(lastRequestId);
      scheduleResponse(lastRequestId);
    },
  };
}

/** Returns the stand-ins by name. A bundle that requires any other module at startup throws. */
export function createNativeModules({platform, session, globals}) {
  const emitEvent = (name, payload) => globals.__rctDeviceEventEmitter.emit(name, payload);
  const withConstants = constants => ({getConstants: () => constants});
  const linking = {getInitialURL: async () => null};

  const modules = {
    ...Object.fromEntries(silentModuleNames.map(name => [name, withConstants({})])),
    AppState: withConstants({initialAppState: 'active'}),
    DeviceInfo: withConstants({Dimensions: {window: screenSize, screen: screenSize}}),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeMicrotasksCxx: {queueMicrotask},
    Networking: createNetworking(platform, emitEvent),
    NitroModules: {
      install() {
        globals.NitroModulesProxy = nitroProxy;
      },
    },
    PlatformConstants: withConstants({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    ReanimatedModule: {installTurboModule: () => true},
    RNAsyncStorage: {getKeys: async () => [], getValues: async () => []},
    RNCNetInfo: {getCurrentState: async () => ({type: 'cellular', isConnected: true})},
    RNCSafeAreaContext: withConstants({initialWindowMetrics: safeAreaMetrics}),
    RNGestureHandlerModule: {installUIRuntimeBindings: () => true},
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({service}) =>
        service === 'session' &&
        session && {password: JSON.stringify({formatVersion: 1, value: session})},
    },
    SourceCode: withConstants({scriptURL: 'file:///main.jsbundle'}),
    StatusBarManager: withConstants({HEIGHT: safeAreaMetrics.insets.top}),
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, members]) => [name, createStub(members)]),
  );
}
