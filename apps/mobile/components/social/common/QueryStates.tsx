import type { ReactNode } from 'react';
import type { SocialQuery } from '../../../hooks/social/useSocialQuery.ts';
import { useUpdateTime } from '../../../hooks/social/useUpdateTime.ts';
import { useIsOnline } from '../../../hooks/useIsOnline.ts';
import { describeError } from '../../../providers/toast-context.ts';
import { colors } from '../../../theme.ts';
import { EmptyState, ErrorState, LoadingState, Notice } from '../../ui/index.ts';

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
