import { toggleSelection } from '@fettle/domain/common';
import { SCREENING_QUESTIONS, type ScreeningQuestion } from '@fettle/domain/profile';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { Column, ListCard, SwitchRow } from '../ui/index.ts';
import { MedicationsField } from './MedicationsField.tsx';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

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

const TRIMESTER_OPTIONS = [
  { value: 1, label: 'First' },
  { value: 2, label: 'Second' },
  { value: 3, label: 'Third' },
];

export const ScreeningFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <Column gap={spacing.lg}>
      <form.AppField name="screeningFlags">
        {({ state: { value: answers }, handleChange }) => (
          <ListCard>
            {SCREENING_QUESTIONS.map((question) => (
              <Fragment key={question}>
                <SwitchRow
                  {...QUESTION_TEXTS[question]}
                  value={answers.includes(question)}
                  onChange={() =>
                    handleChange(toggleSelection(SCREENING_QUESTIONS, answers, question))
                  }
                />
                {question === 'pregnancy' && answers.includes(question) && (
                  <Column style={styles.trimester}>
                    <form.AppField name="pregnancyTrimester">
                      {(field) => (
                        <field.SegmentedField label="Trimester" options={TRIMESTER_OPTIONS} />
                      )}
                    </form.AppField>
                  </Column>
                )}
              </Fragment>
            ))}
          </ListCard>
        )}
      </form.AppField>
      <form.AppField name="medications">{() => <MedicationsField />}</form.AppField>
    </Column>
  ),
});

const styles = StyleSheet.create({ trimester: { paddingBottom: spacing.md } });
