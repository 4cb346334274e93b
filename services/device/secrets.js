import * as Keychain from 'react-native-keychain';

const entry = (name) => ({ service: `club-kiosk.secret.${name}` });

export async function readSecret(name) {
  const found = await Keychain.getGenericPassword(entry(name));
  return found ? found.password : null;
}

export async function writeSecret(name, value) {
  await Keychain.setGenericPassword(name, value, {
    ...entry(name),
    // A kiosk restarts unattended, so reading the secret must need no passcode or fingerprint. The
    // secret is also left out of the device's backups.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
