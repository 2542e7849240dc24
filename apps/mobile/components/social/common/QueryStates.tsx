import { formatTimestamp } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ApiError } from '../../../api/client.ts';
import type { SocialQuery } from '../../../hooks/social/useSocialQuery.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useIsOnline } from '../../../hooks/useIsOnline.ts';
import { describeError } from '../../../providers/toast-context.ts';
import { colors } from '../../../theme.ts';
import { DetailScreen, EmptyState, ErrorState, LoadingState, Notice } from '../../ui/index.ts';

export function returnToSocialTab(): void {
  router.dismissTo('/social');
}

/** Returns when `query` last received data: `09:12`, or `3 Jan, 09:12`. */
export function useUpdateTime({ dataUpdatedAt }: SocialQuery<unknown>): string {
  return formatTimestamp(new Date(dataUpdatedAt).toISOString(), useToday());
}

/** The offline, error or loading state of a `query` that has no data. */
export function QueryFallback({ query }: { query: SocialQuery<unknown> }): ReactNode {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        color={colors.amber}
        title="You’re offline"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (query.error)
    return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
  return <LoadingState />;
}

/** Shows the time of cached data that cannot be refreshed. */
export function StaleNotice({ query }: { query: SocialQuery<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  const updateTime = useUpdateTime(query);
  if (query.data === undefined || (isOnline && !query.error)) return null;
  const cause = isOnline ? 'Couldn’t refresh' : 'Offline';
  return (
    <Notice tone="warning" icon="cloud-offline" message={`${cause}. Last updated ${updateTime}.`} />
  );
}

/** Returns the message for an id that is malformed, deleted or not accessible. */
function findUnavailableMessage(error: Error | null): string | null {
  if (!(error instanceof ApiError)) return null;
  if (error.status === 400) return 'This link doesn’t lead anywhere.';
  return error.status === 404 ? error.message : null;
}

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: SocialQuery<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const unavailableMessage = findUnavailableMessage(query.error);
  if (unavailableMessage === null && query.data !== undefined) return children(query.data);
  return (
    <DetailScreen title={title}>
      {unavailableMessage === null ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="search"
          title="Nothing here"
          message={unavailableMessage}
          action={{ label: 'Back to Social', onPress: returnToSocialTab }}
        />
      )}
    </DetailScreen>
  );
}
