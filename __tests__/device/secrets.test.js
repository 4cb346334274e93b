import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { eraseSecret, readSecret, writeSecret } from '../../services/device/secrets';

test('secrets are kept apart by name, and erased one at a time', async () => {
  await writeSecret('token', 'one');
  await writeSecret('pin', 'two');
  await eraseSecret('token');

  expect(await readSecret('token')).toBeNull();
  expect(await readSecret('pin')).toBe('two');
});

test('a secret goes only to the keychain, readable with nobody there to unlock it', async () => {
  await writeSecret('token', 'one');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'one', {
    service: 'club-kiosk.secret.token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
