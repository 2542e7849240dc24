import type { Credentials } from '@fettle/domain/auth';
import { ApiClient } from '@fettle/mobile/api/client.ts';
import { describeError } from '@fettle/mobile/providers/toast-context.ts';
import { type ReactNode, useState } from 'react';
import type { FakeServices } from '../../fakes/services.ts';
import { listCredentialEntries } from '../../fakes/stored-credentials.ts';
import { DEMO_MEMBER_EMAIL, DEMO_TRAINER_EMAIL } from '../../settings.ts';
import { usePolledValue } from './usePolledValue.ts';

interface AccountControlsProps {
  services: FakeServices;
  onSignIn: () => void;
}

export function AccountControls({ services, onSignIn }: AccountControlsProps): ReactNode {
  const api = new ApiClient({ apiUrl: services.apiUrl, fetch });
  const [errorMessage, setErrorMessage] = useState('');

  async function fetchLatestCode(): Promise<string | null> {
    return (await api.sendRequest<{ code: string | null }>('GET', '/dev/latest-code')).code;
  }
  const latestCode = usePolledValue(() => fetchLatestCode().catch(() => 'API unreachable'));

  async function signInAs(email: string): Promise<void> {
    try {
      await api.sendRequest('POST', '/auth/code/request', { body: { email } });
      const body = { email, code: await fetchLatestCode() };
      const credentials = await api.sendRequest<Credentials>('POST', '/auth/code/verify', { body });
      for (const [key, value] of listCredentialEntries(credentials))
        localStorage.setItem(key, value);
      onSignIn();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <fieldset>
      <legend>Account</legend>
      <button onClick={() => void signInAs(DEMO_MEMBER_EMAIL)}>Sign in as the demo member</button>
      <button onClick={() => void signInAs(DEMO_TRAINER_EMAIL)}>Sign in as the demo trainer</button>
      <output>
        Latest mailed code: <b>{latestCode ?? 'none'}</b>
      </output>
      {errorMessage && <output>{errorMessage}</output>}
    </fieldset>
  );
}
