import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../types';

const service = 'com.aaspaas.session';

export const tokenStore: TokenStore = {
  async getToken() {
    // Android can lose the key that decrypts the entry. The user then signs in again.
    const credentials = await getGenericPassword({ service }).catch(
      () => false as const,
    );
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('the keychain did not store the session token');
    }
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
