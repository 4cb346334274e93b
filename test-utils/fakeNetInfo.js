// @react-native-community/netinfo, in memory. Tests switch the Wi-Fi with `setConnected`.
const listeners = new Set();
let connected = true;

const current = () => ({
  type: connected ? 'wifi' : 'none',
  isConnected: connected,
  isInternetReachable: connected,
});

export function setConnected(value) {
  if (value === connected) return;
  connected = value;
  listeners.forEach((listener) => listener(current()));
}

export const configure = jest.fn();
export const fetch = async () => current();
export const refresh = fetch;

export function addEventListener(listener) {
  listeners.add(listener);
  listener(current());
  return () => listeners.delete(listener);
}

const NetInfo = { configure, fetch, refresh, addEventListener };
export default NetInfo;
