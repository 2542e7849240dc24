import { formatBodyWeight } from '@fettle/domain/body-weight';
import { formatList } from '@fettle/domain/common';
import { ALLERGEN_LABELS, DIET_LABELS } from '@fettle/domain/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useWeeklyCheckIn } from '../../hooks/weight/useWeeklyCheckIn.ts';
import { colors } from '../../theme.ts';
import { IconTile, ListCard, ListRow, Pill, SectionHeader } from '../ui/index.ts';

function WeightLink(): ReactNode {
  const profile = useProfile();
  const offer = useWeeklyCheckIn()?.offer;
  const hasNewTarget = offer && offer.offeredKcal !== offer.currentKcal;
  return (
    <ListRow
      leading={<IconTile name="scale" color={colors.teal} />}
      title="Weight"
      description={formatBodyWeight(profile.weightKg, profile)}
      trailing={hasNewTarget && <Pill label="Check-in" color={colors.teal} />}
      onPress={() => router.navigate('/weight')}
    />
  );
}

export function PlanLinks(): ReactNode {
  const { dietPref, allergies } = useProfile();
  const allergenList = formatList(allergies.map((code) => ALLERGEN_LABELS[code].toLowerCase()));
  const allergyText = allergies.length > 0 ? `without ${allergenList}` : 'no allergies';
  return (
    <>
      <SectionHeader title="Your plan" />
      <ListCard>
        <WeightLink />
        <ListRow
          leading={<IconTile name="calendar" />}
          title="Week ahead"
          description="See and swap this week and next"
          onPress={() => router.navigate('/meals/week')}
        />
        <ListRow
          leading={<IconTile name="cart" color={colors.violet} />}
          title="Shopping list"
          description="What your meals need, by aisle"
          onPress={() => router.navigate('/meals/shopping')}
        />
        <ListRow
          leading={<IconTile name="calculator" color={colors.blue} />}
          title="How this is worked out"
          description="The sums behind your targets"
          onPress={() => router.navigate('/meals/targets')}
        />
        <ListRow
          leading={<IconTile name="leaf" color={colors.lime} />}
          title="Diet and allergies"
          description={`${DIET_LABELS[dietPref]} · ${allergyText}`}
          onPress={() => router.navigate('/settings/diet')}
        />
      </ListCard>
    </>
  );
}
