import { addCalendarDays, createUnit } from '@fettle/domain/common';
import {
  createPastSession,
  EMPTY_TEMPLATE,
  listPastTemplates,
  PAST_DURATION_MIN_RANGE,
} from '@fettle/domain/past-workouts';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { usePastSessionDraft } from '../../hooks/workout/usePastSessionDraft.ts';
import { useServices } from '../../providers/services-context.ts';
import { spacing } from '../../theme.ts';
import { DayField } from '../form/DayField.tsx';
import { buildNumberValidators, useAppForm } from '../form/index.ts';
import { Chip, ChipGrid, Column, FieldFrame } from '../ui/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';

const MINUTE = createUnit('min');

export function PastWorkoutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { clock, generateId } = useServices();
  const [, saveDraft] = usePastSessionDraft();
  const context = useLoadContext();
  const week = useWeekPlan();
  const routines = useRecords('routines');
  const form = useAppForm({
    defaultValues: {
      date: addCalendarDays(context.today, -1),
      name: EMPTY_TEMPLATE.name,
      durationMin: context.member.sessionMin,
    },
    onSubmit: createSession,
  });
  const { date, name, durationMin } = useStore(form.store, (state) => state.values);
  const templates = week ? listPastTemplates(date, { ...week, routines }) : [];
  const template = templates.find((candidate) => candidate.name === name) ?? EMPTY_TEMPLATE;

  async function createSession(): Promise<void> {
    const workout = { template, date, durationMin };
    const session = createPastSession(workout, generateId(), context, clock.getCurrentTime());
    await saveDraft(session);
    onClose();
    router.navigate(`/history/${session.id}`);
  }

  return (
    <SubmitSheet title="Log a past workout" submitLabel="Continue" form={form} onClose={onClose}>
      <Column gap={spacing.lg}>
        <form.AppField name="date">{() => <DayField />}</form.AppField>
        {templates.length > 1 && (
          <FieldFrame label="Workout">
            <ChipGrid role="radiogroup" label="Workout">
              {templates.map((option) => (
                <Chip
                  key={option.name}
                  role="radio"
                  label={option.name}
                  isSelected={option === template}
                  onPress={() => form.setFieldValue('name', option.name)}
                />
              ))}
            </ChipGrid>
          </FieldFrame>
        )}
        <form.AppField
          name="durationMin"
          validators={buildNumberValidators(PAST_DURATION_MIN_RANGE, MINUTE)}
        >
          {(field) => (
            <field.NumberField label="Minutes" range={PAST_DURATION_MIN_RANGE} unit={MINUTE} />
          )}
        </form.AppField>
      </Column>
    </SubmitSheet>
  );
}
