import { type DuelView, getDuelStep, type ListPage } from '@fettle/domain/social';
import { useEffect } from 'react';
import { applyQueuedResult } from '../../api/result-queue.ts';
import { useResultQueue } from './useResultQueue.ts';
import {
  type PagedQuery,
  type SocialQuery,
  usePagedQuery,
  useSocialQuery,
} from './useSocialQuery.ts';

const RIVAL_POLL_INTERVAL_MS = 10_000;

/** Open duels come first. A queued result counts as submitted. */
export function useDuels(): PagedQuery<ListPage<DuelView>> {
  const { pendingResults } = useResultQueue();
  return usePagedQuery({
    key: ['duels'],
    fetchPage: (client, offset) => client.listDuels(offset),
    getItemId: (duel) => duel.id,
    transformItems: (duels) => duels.map((duel) => applyQueuedResult(duel, pendingResults)),
  });
}

/** Polls while the duel waits for the rival's result. */
export function useDuel(duelId: string): SocialQuery<DuelView> {
  const { pendingResults } = useResultQueue();
  const { data, dataUpdatedAt } = useDuels();
  const seed = { data: data?.items.find(({ id }) => id === duelId), dataUpdatedAt };
  const query = useSocialQuery(['duel', duelId], (client) => client.getDuel(duelId), seed);
  const duel = query.data && applyQueuedResult(query.data, pendingResults);

  const { refetch } = query;
  const isWaiting = duel !== undefined && getDuelStep(duel) === 'wait';
  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => void refetch(), RIVAL_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isWaiting, refetch]);

  return { ...query, data: duel };
}
