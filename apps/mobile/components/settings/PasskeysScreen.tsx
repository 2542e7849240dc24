import type { PasskeySummary } from '@fettle/domain/auth';
import { formatDate, toLocalDate } from '@fettle/domain/common';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { registerPasskey } from '../../hooks/auth/passkey-ceremonies.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { describeError } from '../../providers/toast-context.ts';
import { colors } from '../../theme.ts';
import {
  Button,
  ConfirmDialog,
  DetailScreen,
  EmptyState,
  ErrorState,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  LoadingState,
  Notice,
} from '../ui/index.ts';

function PasskeyRow({
  passkey,
  onRemove,
}: {
  passkey: PasskeySummary;
  onRemove: () => Promise<void>;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const name = passkey.providerName ?? 'Passkey';
  return (
    <>
      <ListRow
        title={name}
        description={`Added ${formatDate(toLocalDate(passkey.createdAt), 'd MMMM yyyy')}`}
        leading={<IconTile name="key" color={colors.violet} />}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            color={colors.mutedText}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this passkey?"
          message="It will no longer sign you in. You can still use an emailed code."
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PasskeysScreen(): ReactNode {
  const { api } = useUserSession();
  const { passkeys } = useServices();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['passkeys'],
    queryFn: () => api.sendRequest<{ passkeys: PasskeySummary[] }>('GET', '/auth/passkey'),
    networkMode: 'always',
    retry: false,
  });

  async function addPasskey(): Promise<void> {
    if (await registerPasskey(api, passkeys)) await refetch();
  }

  async function removePasskey(id: string): Promise<void> {
    await api.sendRequest('DELETE', `/auth/passkey/${id}`);
    await refetch();
  }

  const isSupported = passkeys.isSupported();
  return (
    <DetailScreen
      title="Passkeys"
      footer={isSupported && <Button label="Add a passkey" icon="add" onPress={addPasskey} />}
    >
      {!isSupported && <Notice message="This phone doesn’t support passkeys." />}
      {isPending && <LoadingState />}
      {error && <ErrorState message={describeError(error)} onRetry={() => refetch()} />}
      {data?.passkeys.length === 0 && (
        <EmptyState
          icon="key"
          color={colors.violet}
          title="No passkeys yet"
          message="Add one to sign in with your face, fingerprint or screen lock."
        />
      )}
      {data && data.passkeys.length > 0 && (
        <ListCard>
          {data.passkeys.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => removePasskey(passkey.id)}
            />
          ))}
        </ListCard>
      )}
    </DetailScreen>
  );
}
