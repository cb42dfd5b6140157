import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../../types/device';

const ACCOUNT = 'bartizan';

async function remove(service: string): Promise<void> {
  if (!(await resetGenericPassword({ service }))) {
    throw new Error('The keychain did not remove an item.');
  }
}

// Values are kept as JSON strings because Android refuses to store an empty one.
export const keychain: Keychain = {
  async read(service) {
    const item = await getGenericPassword({ service });
    return item ? (JSON.parse(item.password) as string) : undefined;
  },

  async write(service, value) {
    const stored = await setGenericPassword(ACCOUNT, JSON.stringify(value), {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store an item.');
    }
  },

  remove,

  async clear() {
    await Promise.all((await getAllGenericPasswordServices()).map(remove));
  },
};
