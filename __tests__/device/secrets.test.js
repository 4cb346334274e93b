import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { readSecret, writeSecret } from '../../services/device/secrets';

test('secrets are kept apart by name, and one that was never written is null', async () => {
  await writeSecret('token', 'one');
  await writeSecret('pin', 'two');

  expect(await readSecret('other')).toBeNull();
  expect(await readSecret('token')).toBe('one');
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
