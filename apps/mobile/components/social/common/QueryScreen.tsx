import { type ReactNode, useState } from 'react';
import { ApiError } from '../../../api/client.ts';
import type { SocialQuery } from '../../../hooks/social/useSocialQuery.ts';
import { DetailScreen, EmptyState } from '../../ui/index.ts';
import { returnToSocialTab } from './navigation.ts';
import { QueryFallback } from './QueryStates.tsx';
import { QueuedResultNotices } from './QueuedResultNotices.tsx';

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
      {unavailableMessage !== null && <QueuedResultNotices />}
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

/** Keeps the first data of `query`, so that a refetch cannot interrupt a test in progress. */
export function SnapshotQueryScreen<Data>(props: QueryScreenProps<Data>): ReactNode {
  const { data } = props.query;
  const [snapshot, setSnapshot] = useState(data);
  if (snapshot === undefined && data !== undefined) setSnapshot(data);
  return snapshot === undefined ? <QueryScreen {...props} /> : props.children(snapshot);
}
