import type { ReactNode } from 'react';
import { ApiClient } from '../../api/client.ts';
import { authenticateWithPasskey } from '../../hooks/auth/passkey-ceremonies.ts';
import { useAuthController } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { describeError } from '../../providers/toast-context.ts';
import { Button, Notice } from '../ui/index.ts';

interface PasskeySignInButtonProps {
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
}

export function PasskeySignInButton({
  errorMessage,
  setErrorMessage,
}: PasskeySignInButtonProps): ReactNode {
  const { apiUrl, fetch, passkeys } = useServices();
  const authController = useAuthController();
  if (!passkeys.isSupported()) return null;

  async function signInWithPasskey(): Promise<void> {
    setErrorMessage(null);
    try {
      const credentials = await authenticateWithPasskey(new ApiClient({ apiUrl, fetch }), passkeys);
      if (credentials) await authController.signIn(credentials);
    } catch (error) {
      setErrorMessage(describeError(error));
      await authController.eraseDeletedAccount(error);
    }
  }

  return (
    <>
      <Button
        label="Sign in with a passkey"
        icon="key-outline"
        variant="outlined"
        onPress={signInWithPasskey}
      />
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
