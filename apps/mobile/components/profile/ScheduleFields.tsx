import { createUnit } from '@fettle/domain/common';
import {
  profileSchema,
  SESSION_MIN_RANGE,
  suggestTrainingWeekdays,
  WEEKDAYS,
} from '@fettle/domain/profile';
import { spacing } from '../../theme.ts';
import { buildNumberValidators, withForm } from '../form/index.ts';
import { Column, FieldFrame, SegmentedControl } from '../ui/index.ts';
import { ExperienceField } from './ExperienceField.tsx';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';
import { WeekdaysField } from './WeekdaysField.tsx';

const MINUTE = createUnit('min');
const DAY_COUNT_OPTIONS = WEEKDAYS.map((_, index) => ({ value: index + 1, label: `${index + 1}` }));
const LENGTH_OPTIONS = [20, 30, 45, 60, 75, 90].map((value) => ({ value, label: `${value}` }));

export const ScheduleFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <Column gap={spacing.gutter}>
      <form.AppField
        name="trainingWeekdays"
        validators={{ onChange: profileSchema.shape.trainingWeekdays }}
      >
        {(field) => (
          <>
            <FieldFrame label="Days per week">
              <SegmentedControl
                label="Days per week"
                options={DAY_COUNT_OPTIONS}
                value={field.state.value.length}
                onChange={(dayCount) => field.handleChange(suggestTrainingWeekdays(dayCount))}
              />
            </FieldFrame>
            <WeekdaysField />
          </>
        )}
      </form.AppField>
      <form.AppField
        name="sessionMin"
        validators={buildNumberValidators(SESSION_MIN_RANGE, MINUTE)}
      >
        {(field) => (
          <Column gap={spacing.sm}>
            <field.NumberField
              label="Session length, at most"
              range={SESSION_MIN_RANGE}
              unit={MINUTE}
            />
            <SegmentedControl
              label="Common lengths in minutes"
              options={LENGTH_OPTIONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Column>
        )}
      </form.AppField>
      <form.AppField name="trainingExperience">{() => <ExperienceField />}</form.AppField>
    </Column>
  ),
});
