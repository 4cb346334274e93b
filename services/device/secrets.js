import * as Keychain from 'react-native-keychain';

const entry = (name) => ({ service: `club-kiosk.secret.${name}` });

export async function readSecret(name) {
  const found = await Keychain.getGenericPassword(entry(name));
  return found ? found.password : null;
}

export async function writeSecret(name, value) {
  await Keychain.setGenericPassword(name, value, {
    ...entry(name),
    // Nobody is there to unlock a kiosk or show it a finger, and its secrets stay on this tablet.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function eraseSecret(name) {
  await Keychain.resetGenericPassword(entry(name));
}
