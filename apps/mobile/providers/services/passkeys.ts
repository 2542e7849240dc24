/** Options and credentials are in the JSON forms of WebAuthn. `null` means that the user cancelled. */
export interface Passkeys {
  isSupported: () => boolean;
  createCredential: (options: object) => Promise<object | null>;
  getCredential: (options: object) => Promise<object | null>;
}
