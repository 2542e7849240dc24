import { getFitnessTest } from '@fettle/domain/assessment';
import { formatRelativeDate, type Instant, toLocalDate } from '@fettle/domain/common';
import {
  type DuelView,
  formatTimeLeft,
  getDuelOutcome,
  getDuelStep,
  getRivalName,
} from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { colors } from '../../../theme.ts';
import { Avatar, ListRow, Pill } from '../../ui/index.ts';

const STATUS_PILLS = {
  respond: { label: 'New', color: colors.amber },
  record: { label: 'Your turn', color: colors.amber },
  wait: { label: 'Waiting', color: colors.blue },
  won: { label: 'Won', color: colors.green },
  lost: { label: 'Lost' },
  draw: { label: 'Draw' },
  declined: { label: 'Declined' },
  cancelled: { label: 'Cancelled' },
  expired: { label: 'Expired' },
};

function getPillKey(duel: DuelView): keyof typeof STATUS_PILLS {
  const step = getDuelStep(duel);
  if (step !== 'closed') return step;
  if (duel.status === 'declined') return duel.cancelledBy ? 'cancelled' : 'declined';
  return getDuelOutcome(duel) ?? 'expired';
}

/** Returns the time left, the final score, or the date of a duel that closed without a score. */
function describeProgress(duel: DuelView, currentTime: Instant): string {
  const { ownResult, rivalResult } = duel;
  if (getDuelStep(duel) !== 'closed') return formatTimeLeft(duel.expiresAt, currentTime);
  if (ownResult && rivalResult) return `${ownResult.value}\u00a0to\u00a0${rivalResult.value}`;
  return formatRelativeDate(toLocalDate(duel.createdAt), toLocalDate(currentTime));
}

export function DuelRow({ duel }: { duel: DuelView }): ReactNode {
  const progress = describeProgress(duel, useCurrentInstant());
  const rivalName = getRivalName(duel);
  return (
    <ListRow
      title={rivalName}
      description={`${getFitnessTest(duel.testCode).name} · ${progress}`}
      leading={<Avatar name={rivalName} size={40} />}
      trailing={<Pill {...STATUS_PILLS[getPillKey(duel)]} />}
      onPress={() => router.navigate(`/duels/${duel.id}`)}
    />
  );
}
