import * as keychain from 'react-native-keychain';

import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  keychain.getGenericPassword.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  keychain.setGenericPassword.mockImplementation(
    async (username, password, { service }) =>
      entries.set(service, { username, password }),
  );
  keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    entries.delete(service),
  );
});

test('a stored token is read back', async () => {
  await tokenStore.setToken('token');

  expect(await tokenStore.getToken()).toBe('token');
});

test('a cleared token is gone', async () => {
  await tokenStore.setToken('token');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token cannot be restored to another device', async () => {
  await tokenStore.setToken('token');

  const [, , options] = keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('this device only');
});

test('an entry that cannot be decrypted reads as no token', async () => {
  keychain.getGenericPassword.mockRejectedValue({ code: 'E_CRYPTO_FAILED' });

  expect(await tokenStore.getToken()).toBeNull();
});

test('a refused write is an error', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.setToken('token')).rejects.toThrow('keychain');
});
