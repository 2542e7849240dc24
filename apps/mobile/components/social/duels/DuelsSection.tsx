import { type DuelView, getDuelStep } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { IconTile, ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { DuelRow } from './DuelRow.tsx';

/** Closed duels fill the list up to this length. Open duels are always listed. */
const MIN_ROW_COUNT = 3;

export const NEW_DUEL_ACTION = {
  label: 'New duel',
  icon: 'add',
  onPress: () => router.navigate('/duels/new'),
} as const;

interface DuelsSectionProps {
  duels: DuelView[];
  /** The duel that the tab already displays as a card. */
  featuredDuel?: DuelView;
}

export function DuelsSection({ duels, featuredDuel }: DuelsSectionProps): ReactNode {
  const otherDuels = duels.filter((duel) => duel !== featuredDuel);
  const listedDuels = otherDuels.filter(
    (duel, index) => index < MIN_ROW_COUNT || getDuelStep(duel) !== 'closed',
  );
  return (
    <>
      <SectionHeader title="Duels" action={duels.length > 0 ? NEW_DUEL_ACTION : undefined} />
      <ListCard>
        {duels.length === 0 && (
          <ListRow
            title="Start your first duel"
            description="You, a friend and one camera test"
            leading={<IconTile name="flash" color={colors.amber} />}
            onPress={NEW_DUEL_ACTION.onPress}
          />
        )}
        {listedDuels.map((duel) => (
          <DuelRow key={duel.id} duel={duel} />
        ))}
        {listedDuels.length < otherDuels.length && (
          <ListRow
            title="All duels"
            leading={<IconTile name="flash" color={colors.amber} />}
            onPress={() => router.navigate('/duels')}
          />
        )}
        <ListRow
          title="Friends"
          description="Add a friend or share your code"
          leading={<IconTile name="person-add" color={colors.blue} />}
          onPress={() => router.navigate('/friends')}
        />
      </ListCard>
    </>
  );
}
