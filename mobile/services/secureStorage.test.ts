import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

describe('deviceSecureStorage', () => {
  beforeEach(() => deviceSecureStorage.setItem('session', 'token'));

  it('reads a stored item', async () => {
    expect(await deviceSecureStorage.getItem('session')).toBe('token');
  });

  it('removes an item', async () => {
    await deviceSecureStorage.removeItem('session');
    expect(await deviceSecureStorage.getItem('session')).toBeNull();
  });

  it('keeps items out of device backups', () => {
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
      keychainAccessible: 'this device only',
    });
  });
});
