import type { Passkeys } from '@fettle/mobile/providers/services/passkeys.ts';

/** The browser's WebAuthn API. `JSON.stringify` converts its credentials to the JSON form. */
export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options) =>
    navigator.credentials.create({
      publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
        options as PublicKeyCredentialCreationOptionsJSON,
      ),
    }),
  getCredential: (options) =>
    navigator.credentials.get({
      publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
        options as PublicKeyCredentialRequestOptionsJSON,
      ),
    }),
};
