import type { AssessmentResult } from '@fettle/domain/assessment';
import type { Instant } from '@fettle/domain/common';
import { type GroupView, isShareDefaultDue, type ResultShare } from '@fettle/domain/social';
import { useEffect, useEffectEvent } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useIsOnline } from '../useIsOnline.ts';
import { useProfile } from '../useProfile.ts';
import { useSocialMutations } from './useSocialMutations.ts';
import { type SocialQuery, useSocialQuery } from './useSocialQuery.ts';

const LATEST_HANDLED_TAKEN_AT: LocalValue<Instant | null> = {
  key: 'share-default-taken-at',
  defaultValue: null,
};

interface ResultSharing {
  shares: SocialQuery<ResultShare[]>;
  setSharing: (groupId: string, isShared: boolean) => Promise<unknown>;
}

/** Also applies the profile's share default to a `result` that was just saved. */
export function useResultSharing(result: AssessmentResult, groups: GroupView[]): ResultSharing {
  const { clock } = useServices();
  const { localValues } = useUserSession();
  const { sharesResultsByDefault } = useProfile();
  const { showError, showToast } = useToasts();
  const { runMutation, runSyncedMutation } = useSocialMutations();
  const isOnline = useIsOnline();
  const shares = useSocialQuery(['result-shares', result.id], (client) =>
    client.listResultShares(result.id),
  );

  function setSharing(groupId: string, isShared: boolean): Promise<unknown> {
    const runRequest = isShared ? runSyncedMutation : runMutation;
    return runRequest((client) => client.setResultSharing(result.id, groupId, isShared));
  }

  const applyShareDefault = useEffectEvent(async () => {
    const latestHandledTakenAt = localValues.getValue(LATEST_HANDLED_TAKEN_AT);
    const currentTime = clock.getCurrentTime().toISOString();
    if (!isShareDefaultDue(result.takenAt, latestHandledTakenAt, currentTime)) return;
    await localValues.setValue(LATEST_HANDLED_TAKEN_AT, result.takenAt);
    if (!sharesResultsByDefault) return;
    await runSyncedMutation((client) =>
      Promise.all(groups.map(({ id }) => client.setResultSharing(result.id, id, true))),
    );
    showToast({ message: 'Shared with your trainer. You can switch this off below.' });
  });
  useEffect(() => {
    if (isOnline) applyShareDefault().catch(showError);
  }, [isOnline, showError]);

  return { shares, setSharing };
}
