import {
  type ChallengeView,
  formatChallengeTiming,
  getChallengePhase,
} from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { colors } from '../../../theme.ts';
import { IconTile, ListRow } from '../../ui/index.ts';

const PHASE_ICONS = {
  upcoming: { name: 'calendar', color: colors.blue },
  live: { name: 'trophy', color: colors.amber },
  ended: { name: 'flag', color: colors.mutedText },
} as const;

interface ChallengeRowProps {
  challenge: ChallengeView;
  /** The text before the date, such as the name of the group. */
  context: string;
}

export function ChallengeRow({ challenge, context }: ChallengeRowProps): ReactNode {
  const currentTime = useCurrentInstant();
  return (
    <ListRow
      title={challenge.name}
      description={`${context} · ${formatChallengeTiming(challenge, currentTime)}`}
      leading={<IconTile {...PHASE_ICONS[getChallengePhase(challenge, currentTime)]} />}
      onPress={() => router.navigate(`/challenges/${challenge.id}`)}
    />
  );
}
