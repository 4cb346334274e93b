// react-native-keychain, in memory. `entries` maps a service to its password.
export const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const setGenericPassword = jest.fn(async (username, password, { service }) => {
  entries.set(service, password);
  return { service };
});

export const getGenericPassword = jest.fn(
  async ({ service }) => entries.has(service) && { service, password: entries.get(service) },
);
