/** In-memory stand-ins for AsyncStorage and the secure storage. */

export function createFakeStorage(initialEntries = {}) {
  const textByKey = new Map(Object.entries(initialEntries));
  return {
    getAllKeys: async () => [...textByKey.keys()],
    getItem: async (key) => textByKey.get(key) ?? null,
    async setItem(key, text) {
      textByKey.set(key, text);
    },
    async removeItem(key) {
      textByKey.delete(key);
    },
  };
}

export function createFakeSecureStorage() {
  let storedPsk = null;
  return {
    readPsk: async () => storedPsk,
    async writePsk(psk) {
      storedPsk = psk;
    },
    async deletePsk() {
      storedPsk = null;
    },
  };
}
