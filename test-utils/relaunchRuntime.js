const { default: Runtime } = require('jest-runtime');

const KEPT = /[\\/](node_modules|domain|server|test-utils|__tests__)[\\/]/;
const DEVICE_STORES = /async-storage|react-native-keychain/;

/**
 * While the global `isRelaunching` is set, `jest.resetModules()` relaunches the app: its own
 * modules start afresh, on whichever storage is mocked by then. Libraries stay loaded, since
 * loading them again takes seconds.
 */
module.exports = class RelaunchRuntime extends Runtime {
  resetModules() {
    if (!this._environment.global?.isRelaunching) return super.resetModules();
    const forget = (registry, isStale) =>
      [...registry.keys()].filter(isStale).forEach((key) => registry.delete(key));
    forget(this._moduleRegistry, (file) => !KEPT.test(file.replace(this._config.rootDir, '')));
    forget(this._mockRegistry, (id) => DEVICE_STORES.test(id));
  }
};
