import type { Passkeys } from '@fettle/mobile/providers/services/passkeys.ts';

/** Holds one credential, which only the fake API accepts. */
export class FakePasskeys implements Passkeys {
  hasSupport = true;
  isCancelledByUser = false;
  private credential: object | null = null;

  isSupported(): boolean {
    return this.hasSupport;
  }

  async createCredential(): Promise<object | null> {
    if (this.isCancelledByUser) return null;
    this.credential = { id: crypto.randomUUID(), response: { clientDataJSON: '' } };
    return this.credential;
  }

  async getCredential(): Promise<object | null> {
    if (this.isCancelledByUser) return null;
    if (!this.credential) throw new Error('NoCredentials');
    return this.credential;
  }
}
