import { toggleSelection } from '@fettle/domain/common';
import {
  BODY_AREA_LABELS,
  type Medication,
  SCREENING_QUESTIONS,
  type ScreeningQuestion,
} from '@fettle/domain/profile';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useFieldContext, withForm } from '../form/index.ts';
import { buildOptions, ChipGroup, FieldFrame, ListCard, SwitchRow } from '../ui/index.ts';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

const BODY_AREA_OPTIONS = buildOptions(BODY_AREA_LABELS);

const QUESTION_TEXTS: Record<ScreeningQuestion, { title: string; description?: string }> = {
  pregnancy: { title: 'I’m pregnant' },
  injury: { title: 'I have an injury', description: 'Or pain that limits how I move' },
  medicalCondition: {
    title: 'I have a medical condition',
    description: 'Such as heart disease, asthma or diabetes',
  },
  recentIllness: { title: 'I’m recovering from illness', description: 'Or from recent surgery' },
  glp1: { title: 'I take a GLP-1 medication', description: 'Such as Ozempic, Wegovy or Mounjaro' },
};
const HEALTH_QUESTIONS = ['medicalCondition', 'recentIllness', 'glp1'] as const;

interface QuestionSwitchProps {
  question: ScreeningQuestion;
  /** One of these that has `question` as its class holds the switch on. */
  medications?: readonly Medication[];
}

/** Edits one item of the `screeningFlags` field. */
export function QuestionSwitch({ question, medications = [] }: QuestionSwitchProps): ReactNode {
  const field = useFieldContext<ScreeningQuestion[]>();
  const answers = field.state.value;
  const { title, description } = QUESTION_TEXTS[question];
  const medication = medications.find(({ classes }) => classes.some((name) => name === question));
  return (
    <SwitchRow
      title={title}
      description={medication ? `You listed ${medication.name}` : description}
      value={medication !== undefined || answers.includes(question)}
      isDisabled={medication !== undefined}
      onChange={() => field.handleChange(toggleSelection(SCREENING_QUESTIONS, answers, question))}
    />
  );
}

export const HealthFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: function Fields({ form }) {
    const answers = useStore(form.store, (state) => state.values);

    // A doctor's clearance does not extend to a symptom that is reported later.
    function revokeClearance(): void {
      if (answers.hasMedicalClearance) form.setFieldValue('hasMedicalClearance', false);
    }

    return (
      <>
        <ListCard>
          <form.AppField name="hasWarningSymptom" listeners={{ onChange: revokeClearance }}>
            {(field) => (
              <field.SwitchField
                title="I’ve had warning symptoms"
                description="Chest discomfort, fainting, dizziness, or breathlessness at rest"
              />
            )}
          </form.AppField>
          {answers.hasWarningSymptom && (
            <form.AppField name="hasMedicalClearance">
              {(field) => (
                <field.SwitchField
                  title="A doctor says I can exercise"
                  description="Until then, we plan only gentle walks and stretches"
                />
              )}
            </form.AppField>
          )}
          {HEALTH_QUESTIONS.map((question) => (
            <form.AppField key={question} name="screeningFlags">
              {() => <QuestionSwitch question={question} medications={answers.medications} />}
            </form.AppField>
          ))}
          <form.AppField name="hasRecentFall">
            {(field) => (
              <field.SwitchField title="I’ve had a fall" description="In the last year" />
            )}
          </form.AppField>
          <form.AppField name="screeningFlags">
            {() => <QuestionSwitch question="injury" />}
          </form.AppField>
        </ListCard>
        {answers.screeningFlags.includes('injury') && (
          <form.AppField name="injuredAreas">
            {(field) => (
              <FieldFrame label="Where is it?" hint="With none ticked, we keep every lift light.">
                <ChipGroup
                  label="Injured areas"
                  options={BODY_AREA_OPTIONS}
                  values={field.state.value ?? []}
                  onChange={field.handleChange}
                />
              </FieldFrame>
            )}
          </form.AppField>
        )}
      </>
    );
  },
});
