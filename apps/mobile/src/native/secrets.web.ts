/** A browser has no keychain. Session storage at least ends with the tab. */
export const secrets = {
  read: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
