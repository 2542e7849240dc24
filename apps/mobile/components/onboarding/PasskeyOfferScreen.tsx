import type { ReactNode } from 'react';
import { registerPasskey } from '../../hooks/auth/passkey-ceremonies.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, spacing } from '../../theme.ts';
import { Button, Column, HexagonBadge, Screen, Text } from '../ui/index.ts';

export function PasskeyOfferScreen({ onDone }: { onDone: () => Promise<void> }): ReactNode {
  const { api } = useUserSession();
  const { passkeys } = useServices();

  async function createPasskey(): Promise<void> {
    if (await registerPasskey(api, passkeys)) await onDone();
  }

  const footer = (
    <>
      <Button label="Create a passkey" onPress={createPasskey} />
      <Button label="Not now" variant="text" size="medium" onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column flex={1} align="center" justify="center" gap={spacing.md}>
        <HexagonBadge icon="key" color={colors.action} size={120} />
        <Text variant="title" role="heading" align="center">
          Skip the code next time
        </Text>
        <Text color={colors.mutedText} align="center">
          A passkey signs you in with your face, fingerprint or screen lock. Emailed codes keep
          working too.
        </Text>
      </Column>
    </Screen>
  );
}
