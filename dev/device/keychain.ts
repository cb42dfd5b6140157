import type { Keychain } from '../../src/types/device';

export type KeychainItems = Record<string, string>;

/** Where items outlive the page. */
export interface KeychainVault {
  items: KeychainItems;
  keep(items: KeychainItems): Promise<void>;
}

export function createKeychain(isBroken: () => boolean, vault?: KeychainVault) {
  let items = vault?.items ?? {};

  function unlocked(): KeychainItems {
    if (isBroken()) {
      throw new Error('The keychain is not available.');
    }
    return { ...items };
  }

  async function replace(next: KeychainItems) {
    items = next;
    await vault?.keep(next);
  }

  const keychain: Keychain = {
    read: async name => unlocked()[name],
    write: async (name, value) => replace({ ...unlocked(), [name]: value }),
    async remove(name) {
      const rest = unlocked();
      delete rest[name];
      await replace(rest);
    },
    async clear() {
      unlocked();
      await replace({});
    },
  };

  return { keychain, items: () => items, replace };
}
