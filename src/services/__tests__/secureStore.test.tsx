import { setItemAsync } from 'expo-secure-store';

import { keychainStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

describe('keychainStore', () => {
  it('stores a value for this device only, readable while the phone is locked', async () => {
    await keychainStore.setItem('session', 'tokens');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
