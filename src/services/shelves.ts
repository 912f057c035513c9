import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { Shelves } from './shelf';

export const shelves: Shelves = {
  secret: {
    async getItem(service) {
      const entry = await Keychain.getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async setItem(service, value) {
      const stored = await Keychain.setGenericPassword('perks', value, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!stored) throw new Error('The keychain refused the entry');
    },
    removeItem: service => Keychain.resetGenericPassword({ service }),
  },
  plain: AsyncStorage,
  settings: AsyncStorage,
  areShortLived: false,
};
