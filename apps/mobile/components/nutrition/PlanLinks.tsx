import { formatList } from '@fettle/domain/common';
import { ALLERGEN_LABELS, DIET_LABELS } from '@fettle/domain/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import { IconTile, ListCard, ListRow, SectionHeader } from '../ui/index.ts';

export function PlanLinks(): ReactNode {
  const { dietPref, allergies } = useProfile();
  const allergenList = formatList(allergies.map((code) => ALLERGEN_LABELS[code].toLowerCase()));
  const allergyText = allergies.length > 0 ? `without ${allergenList}` : 'no allergies';
  return (
    <>
      <SectionHeader title="Your plan" />
      <ListCard>
        <ListRow
          leading={<IconTile name="calendar" />}
          title="Week ahead"
          description="See and swap the next seven days"
          onPress={() => router.navigate('/meals/week')}
        />
        <ListRow
          leading={<IconTile name="calculator" color={colors.blue} />}
          title="How this is worked out"
          description="The sums behind your targets"
          onPress={() => router.navigate('/meals/targets')}
        />
        <ListRow
          leading={<IconTile name="leaf" color={colors.teal} />}
          title="Diet and allergies"
          description={`${DIET_LABELS[dietPref]} · ${allergyText}`}
          onPress={() => router.navigate('/settings/diet')}
        />
      </ListCard>
    </>
  );
}
