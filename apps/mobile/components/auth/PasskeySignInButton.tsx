import { type ReactNode, useState } from 'react';
import { ApiClient } from '../../api/client.ts';
import { authenticateWithPasskey } from '../../api/passkeys.ts';
import { useAuthController } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { describeError } from '../../providers/toast-context.ts';
import { Button, Notice } from '../ui/index.ts';

export function PasskeySignInButton(): ReactNode {
  const { apiUrl, fetch, passkeys } = useServices();
  const authController = useAuthController();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!passkeys.isSupported()) return null;

  async function signInWithPasskey(): Promise<void> {
    setErrorMessage(null);
    try {
      const credentials = await authenticateWithPasskey(new ApiClient({ apiUrl, fetch }), passkeys);
      if (credentials) await authController.signIn(credentials);
    } catch (error) {
      setErrorMessage(describeError(error));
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
