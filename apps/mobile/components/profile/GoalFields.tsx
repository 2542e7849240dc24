import { GOAL_PATH_LABELS, GOAL_PATHS, profileSchema } from '@fettle/domain/profile';
import { colors } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { Column, HexagonBadge, Notice, OptionCard } from '../ui/index.ts';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

const GOAL_CARDS = {
  fatLoss: { icon: 'flame', color: colors.pink, description: 'Get leaner, keep your strength' },
  muscleGain: { icon: 'barbell', color: colors.orange, description: 'Lift more and build size' },
  general: { icon: 'fitness', color: colors.blue, description: 'Feel fitter all round' },
  sport: { icon: 'stopwatch', color: colors.violet, description: 'Power, speed and stamina' },
  health: { icon: 'leaf', color: colors.teal, description: 'Gentle, steady routines' },
} as const;

export const GoalFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <form.AppField name="goalPath" validators={{ onChange: profileSchema.shape.goalPath }}>
      {(field) => (
        <Column role="radiogroup" aria-label="Goal" gap={10}>
          {!field.state.meta.isValid && (
            <Notice tone="error" message="Choose a goal to continue." />
          )}
          {GOAL_PATHS.map((goalPath) => {
            const { description, ...badge } = GOAL_CARDS[goalPath];
            return (
              <OptionCard
                key={goalPath}
                title={GOAL_PATH_LABELS[goalPath]}
                description={description}
                leading={<HexagonBadge {...badge} />}
                isSelected={field.state.value === goalPath}
                onPress={() => field.handleChange(goalPath)}
              />
            );
          })}
        </Column>
      )}
    </form.AppField>
  ),
});
