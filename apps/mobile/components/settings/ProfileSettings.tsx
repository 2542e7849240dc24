import { formatBodyWeight } from '@fettle/domain/body-weight';
import { formatCount } from '@fettle/domain/common';
import { DIET_LABELS, GOAL_PATH_LABELS } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { useMember } from '../../hooks/workout/useMember.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors, spacing } from '../../theme.ts';
import { WeightsRow } from '../inventory/WeightsRow.tsx';
import { Avatar, Column, ListCard, Row, Text } from '../ui/index.ts';
import { SettingsLink } from './SettingsLink.tsx';

export function ProfileSettings(): ReactNode {
  const { account } = useUserSession();
  const profile = useMember();
  const allergies =
    profile.allergies.length > 0
      ? formatCount(profile.allergies.length, 'allergy', 'allergies')
      : 'no allergies';

  return (
    <>
      <Row gap={spacing.md}>
        <Avatar name={profile.displayName} size={56} />
        <Column flex={1}>
          <Text variant="headline">{profile.displayName}</Text>
          <Text variant="caption">{account.email}</Text>
        </Column>
      </Row>
      <ListCard>
        <SettingsLink
          path="/settings/body"
          icon="person"
          color={colors.teal}
          title="Profile, weight and units"
          description={`Age ${profile.age} · ${formatBodyWeight(profile.weightKg, profile)}`}
        />
        <SettingsLink
          path="/plan-settings"
          icon="flag"
          color={colors.orange}
          title="Goal and training"
          description={`${GOAL_PATH_LABELS[profile.goalPath]} · ${formatCount(profile.trainingWeekdays.length, 'day')} a week`}
        />
        <WeightsRow />
        <SettingsLink
          path="/settings/diet"
          icon="restaurant"
          color={colors.lime}
          title="Diet and allergies"
          description={`${DIET_LABELS[profile.dietPref]} · ${allergies}`}
        />
        <SettingsLink
          path="/settings/screening"
          icon="medkit"
          color={colors.amber}
          title="Health check and medications"
          description={
            profile.limits.flags.length > 0 ? 'Your plan is kept gentler' : 'Nothing flagged'
          }
        />
      </ListCard>
    </>
  );
}
