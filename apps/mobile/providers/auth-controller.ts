import type { Account, Credentials } from '@fettle/domain/auth';
import { ApiError } from '../api/client.ts';
import { ACCOUNT_KEY } from '../storage/key-value-store.ts';
import { Observable } from '../storage/observable.ts';
import { eraseRetainedData, eraseUserData, retainUserData } from '../storage/retained-accounts.ts';
import { parseJson } from '../storage/user-storage.ts';
import type { AppServices } from './services/app-services.ts';
import { openUserSession, type UserSession } from './user-session.ts';

/** `expired` keeps the user's data and queue on the phone. The other reasons erase them. */
type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

export type AuthState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; userSession: UserSession };

/** Opens and closes the `UserSession`, and persists its credentials. */
export class AuthController extends Observable {
  private readonly services: AppServices;
  private state: AuthState = { status: 'loading' };

  constructor(services: AppServices) {
    super();
    this.services = services;
  }

  getState(): AuthState {
    return this.state;
  }

  /** Opens the session of the stored credentials, without a network request. */
  async restoreSession(): Promise<void> {
    try {
      const credentials = await this.readCredentials();
      if (credentials) await this.openSession(credentials);
      else this.setState({ status: 'signedOut', reason: null });
    } catch {
      this.setState({ status: 'unreadable' });
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { keyValueStore, tokenStore } = this.services;
    await eraseRetainedData(keyValueStore, credentials.account.email, credentials.account.id);
    // The iOS keychain survives a reinstall. Removing its token first ensures that an interrupted
    // sign-in cannot pair it with another account.
    await tokenStore.removeToken();
    await keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(credentials.account));
    await tokenStore.writeToken(credentials.token);
    await this.openSession(credentials);
  }

  /** Erases the data that an expired token left, if the sign-in `error` shows a deleted account. */
  async eraseDeletedAccount(error: unknown, email?: string): Promise<void> {
    if (!(error instanceof ApiError)) return;
    const { keyValueStore } = this.services;
    if (error.accountId) await eraseUserData(keyValueStore, error.accountId);
    // The server asks for a birth date only if `email` has no account.
    const hasNoAccount = ['account_deleted', 'birth_date_required'].includes(error.code);
    if (email && hasNoAccount) await eraseRetainedData(keyValueStore, email);
  }

  async signOut(reason: SignOutReason): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { account, api, storage } = this.state.userSession;
    const { keyValueStore, notifications, tokenStore } = this.services;
    storage.close();
    this.setState({ status: 'signedOut', reason });

    // Sign-out works offline. A token that is not revoked here expires unused.
    if (reason === 'requested') api.sendRequest('POST', '/auth/sign-out').catch(() => undefined);
    if (reason === 'expired') await retainUserData(keyValueStore, account);
    else await eraseUserData(keyValueStore, account.id);
    await tokenStore.removeToken();
    await keyValueStore.multiRemove([ACCOUNT_KEY]);
    await notifications.cancelAllNotifications();
  }

  private async readCredentials(): Promise<Credentials | null> {
    const [token, [accountEntry]] = await Promise.all([
      this.services.tokenStore.readToken(),
      this.services.keyValueStore.multiGet([ACCOUNT_KEY]),
    ]);
    // A damaged account leads to sign-in, which writes it again.
    const account = parseJson(accountEntry?.[1] ?? '') as Account | undefined;
    return token && account?.id ? { token, account } : null;
  }

  private async openSession(credentials: Credentials): Promise<void> {
    const userSession = await openUserSession(this.services, credentials, (error) => {
      const isCurrent = this.state.status === 'signedIn' && this.state.userSession === userSession;
      if (isCurrent && error.code === 'unauthorized') void this.signOut('expired');
      if (isCurrent && error.code === 'account_deleted') void this.signOut('accountDeleted');
    });
    this.setState({ status: 'signedIn', userSession });
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.notifyListeners();
  }
}
