import { type DuelView, getDuelStep, type ListPage, updateDuelView } from '@fettle/domain/social';
import { useEffect } from 'react';
import { findPendingDuelResult } from '../../api/result-queue.ts';
import { useCurrentInstant } from './useCurrentInstant.ts';
import { useResultQueue } from './useResultQueue.ts';
import {
  type PagedQuery,
  type SocialQuery,
  usePagedQuery,
  useSocialQuery,
} from './useSocialQuery.ts';

const RIVAL_POLL_INTERVAL_MS = 10_000;

/** Returns a function that applies the phone's clock and its queued result to a cached duel. */
function useDuelUpdater(): (duel: DuelView) => DuelView {
  const { queuedResults } = useResultQueue();
  const currentTime = useCurrentInstant();
  return (duel) => updateDuelView(duel, currentTime, findPendingDuelResult(queuedResults, duel.id));
}

/** Open duels come first. */
export function useDuels(): PagedQuery<ListPage<DuelView>> {
  const updateDuel = useDuelUpdater();
  return usePagedQuery({
    key: ['duels'],
    fetchPage: (client, offset) => client.listDuels(offset),
    getItemId: (duel) => duel.id,
    transformItems: (duels) => duels.map(updateDuel),
  });
}

/** Polls while the duel waits for the rival's result. */
export function useDuel(duelId: string): SocialQuery<DuelView> {
  const updateDuel = useDuelUpdater();
  const { data, dataUpdatedAt } = useDuels();
  const seed = { data: data?.items.find(({ id }) => id === duelId), dataUpdatedAt };
  const query = useSocialQuery(['duel', duelId], (client) => client.getDuel(duelId), { seed });
  const duel = query.data && updateDuel(query.data);

  const { refetch } = query;
  const isWaiting = duel !== undefined && getDuelStep(duel) === 'wait';
  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => void refetch(), RIVAL_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isWaiting, refetch]);

  return { ...query, data: duel };
}
