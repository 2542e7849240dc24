import * as NativePasskeys from 'react-native-passkeys';
import type { Passkeys } from '../providers/services/passkeys.ts';

type CreationOptions = Parameters<typeof NativePasskeys.create>[0];
type RequestOptions = Parameters<typeof NativePasskeys.get>[0];

/** Android reports `UserCancelled` in the error's message, and iOS in its code. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (/user_?cancelled/i.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

export function createPasskeys(): Passkeys {
  return {
    isSupported: NativePasskeys.isSupported,
    createCredential: (options) =>
      NativePasskeys.create(options as CreationOptions).catch(ignoreCancellation),
    getCredential: (options) =>
      NativePasskeys.get(options as RequestOptions).catch(ignoreCancellation),
  };
}
