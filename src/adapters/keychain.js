import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.stillwell';
const USERNAME = 'signInToken';

export const createKeychain = () => ({
  readToken: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  saveToken: async signInToken => {
    // Notification actions and background syncs read the token on a locked phone.
    await setGenericPassword(USERNAME, signInToken, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  clearToken: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
});
