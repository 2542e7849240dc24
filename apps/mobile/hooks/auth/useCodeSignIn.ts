import type { CodeVerification, Credentials } from '@fettle/domain/auth';
import { useState } from 'react';
import { ApiClient, ApiError } from '../../api/client.ts';
import { useAuthController } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';

type SignInStep =
  | { name: 'email'; email: string }
  | { name: 'code'; email: string }
  | { name: 'birthDate'; email: string; code: string };

export interface CodeSignIn {
  step: SignInStep;
  /** The failure of the last request. */
  error: ApiError | null;
  requestCode: (email: string) => Promise<boolean>;
  verifyCode: (verification: CodeVerification) => Promise<void>;
  clearError: () => void;
  restartSignIn: () => void;
}

export function useCodeSignIn(): CodeSignIn {
  const { apiUrl, fetch, clock } = useServices();
  const authController = useAuthController();
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });
  const [error, setError] = useState<ApiError | null>(null);
  const api = new ApiClient({ apiUrl, fetch });

  async function requestCode(email: string): Promise<boolean> {
    setError(null);
    try {
      await api.sendRequest('POST', '/auth/code/request', { body: { email } });
      setStep({ name: 'code', email });
      return true;
    } catch (requestError) {
      if (!(requestError instanceof ApiError)) throw requestError;
      setError(requestError);
      return false;
    }
  }

  async function verifyCode(verification: CodeVerification): Promise<void> {
    const { email, code } = verification;
    const utcOffsetMin = -clock.getCurrentTime().getTimezoneOffset();
    setError(null);
    try {
      const credentials = await api.sendRequest<Credentials>('POST', '/auth/code/verify', {
        body: { ...verification, utcOffsetMin },
      });
      await authController.signIn(credentials);
    } catch (requestError) {
      if (!(requestError instanceof ApiError)) throw requestError;
      await authController.eraseDeletedAccount(requestError, email);
      if (requestError.code === 'birth_date_required') {
        setStep({ name: 'birthDate', email, code });
        return;
      }
      // The code can expire while the birth date step is open.
      if (['invalid_code', 'expired_code'].includes(requestError.code))
        setStep({ name: 'code', email });
      setError(requestError);
    }
  }

  function restartSignIn(): void {
    setError(null);
    setStep({ name: 'email', email: step.email });
  }

  return { step, error, requestCode, verifyCode, clearError: () => setError(null), restartSignIn };
}
