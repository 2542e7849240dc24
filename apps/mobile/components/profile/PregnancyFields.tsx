import { addCalendarDays, type LocalDate } from '@fettle/domain/common';
import type { ScreeningQuestion } from '@fettle/domain/profile';
import {
  describeTrimester,
  getTrimester,
  hasGivenBirthWithin,
  POSTPARTUM_DAYS,
  PREGNANCY_DAYS,
} from '@fettle/domain/screening';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { withForm } from '../form/index.ts';
import { FieldFrame, ListCard, SwitchRow } from '../ui/index.ts';
import { QuestionSwitch } from './HealthFields.tsx';
import { EMPTY_PROFILE_FORM, type ProfileFormValues } from './profile-form.ts';

const MISSING_DUE_DATE_MESSAGE = 'Choose your due date. An estimate is fine.';

function describeDueDate(answers: ProfileFormValues, today: LocalDate): string | undefined {
  const trimester = getTrimester(answers, today);
  if (trimester === null) return undefined;
  return answers.dueDate
    ? `You’re in your ${describeTrimester(trimester)}.`
    : `Without it, your plan stays in your ${describeTrimester(trimester)}.`;
}

export const PregnancyFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: function Fields({ form }) {
    const { DatePicker } = useServices();
    const { store } = useUserSession();
    const today = useToday();
    const answers = useStore(form.store, (state) => state.values);
    const isPregnant = answers.screeningFlags.includes('pregnancy');
    // A pregnancy that was stored with only its trimester must not block other edits.
    const isDueDateRequired = !store.getProfile()?.screeningFlags.includes('pregnancy');
    const isDueDateMissing = isDueDateRequired && !answers.dueDate;

    // The due date of an earlier pregnancy must not apply to the next one.
    function clearUnusedDueDate({ value }: { value: ScreeningQuestion[] }): void {
      if (answers.dueDate && !value.includes('pregnancy')) form.setFieldValue('dueDate', null);
    }

    function validateDueDate({ value }: { value?: LocalDate | null }): string | undefined {
      const isAsked =
        isDueDateRequired && form.getFieldValue('screeningFlags').includes('pregnancy');
      return isAsked && !value ? MISSING_DUE_DATE_MESSAGE : undefined;
    }

    return (
      <>
        <ListCard>
          <form.AppField name="screeningFlags" listeners={{ onChange: clearUnusedDueDate }}>
            {() => <QuestionSwitch question="pregnancy" />}
          </form.AppField>
        </ListCard>
        <form.AppField name="dueDate" validators={{ onSubmit: validateDueDate }}>
          {(field) =>
            isPregnant && (
              <FieldFrame
                label="Due date"
                hint={isDueDateMissing ? 'An estimate is fine.' : describeDueDate(answers, today)}
                error={field.state.meta.errorMap.onSubmit}
              >
                <DatePicker
                  label="Due date"
                  value={field.state.value ?? null}
                  initialDate={addCalendarDays(today, PREGNANCY_DAYS / 2)}
                  maxDate={addCalendarDays(today, PREGNANCY_DAYS)}
                  onChange={field.handleChange}
                />
              </FieldFrame>
            )
          }
        </form.AppField>
      </>
    );
  },
});

export const ChildbirthFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: function Fields({ form }) {
    const { DatePicker } = useServices();
    const today = useToday();
    const answers = useStore(form.store, (state) => state.values);
    const isWithinYear = hasGivenBirthWithin(answers, POSTPARTUM_DAYS, today);
    // The switch has its own state, so that it stays on while the picker passes an older date.
    const [isOn, setIsOn] = useState(isWithinYear);
    if (answers.sex === 'male' && !isOn) return null;

    return (
      <form.AppField name="childbirthDate">
        {(field) => (
          <>
            <ListCard>
              <SwitchRow
                title="I’ve given birth"
                description="In the last year"
                value={isOn}
                onChange={(hasGivenBirth) => {
                  setIsOn(hasGivenBirth);
                  field.handleChange(hasGivenBirth ? today : null);
                }}
              />
            </ListCard>
            {isOn && (
              <FieldFrame
                label="Date of the birth"
                hint={
                  isWithinYear
                    ? 'Workouts stay light for 12 weeks after it.'
                    : 'That’s over a year ago, so it doesn’t change your plan.'
                }
              >
                <DatePicker
                  label="Date of the birth"
                  value={field.state.value ?? null}
                  initialDate={today}
                  maxDate={today}
                  onChange={field.handleChange}
                />
              </FieldFrame>
            )}
          </>
        )}
      </form.AppField>
    );
  },
});
