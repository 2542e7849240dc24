/** The part of the AsyncStorage API that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** The start of every key, in every storage format. */
export const KEY_PREFIX = 'fettle:v1:';

/** Holds the signed-in `Account`. Every other key continues with a user id. */
export const ACCOUNT_KEY = `${KEY_PREFIX}account`;
