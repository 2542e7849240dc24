import { socialCodeSchema } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../providers/toast-context.ts';
import { fonts } from '../../../theme.ts';
import { useAppForm } from '../../form/index.ts';
import { DetailScreen, Notice, PageTitle } from '../../ui/index.ts';

interface CodeEntryScreenProps {
  title: string;
  heading: string;
  description: string;
  fieldLabel: string;
  privacyNote: string;
  submitLabel: string;
  /** A rejection is shown below the field. */
  onSubmit: (code: string) => Promise<void>;
}

export function CodeEntryScreen({ onSubmit, ...text }: CodeEntryScreenProps): ReactNode {
  const [requestError, setRequestError] = useState<string>();
  const form = useAppForm({
    defaultValues: { code: '' },
    canSubmitWhenInvalid: true,
    listeners: { onChange: () => setRequestError(undefined) },
    onSubmit: ({ value }) =>
      onSubmit(value.code).catch((error: unknown) => setRequestError(describeError(error))),
  });

  const footer = (
    <form.AppForm>
      <form.SubmitButton label={text.submitLabel} />
    </form.AppForm>
  );
  return (
    <DetailScreen title={text.title} footer={footer}>
      <PageTitle title={text.heading} description={text.description} />
      <form.AppField name="code" validators={{ onChange: socialCodeSchema }}>
        {(field) => (
          <field.TextField
            label={text.fieldLabel}
            error={requestError}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => void form.handleSubmit()}
            style={styles.code}
          />
        )}
      </form.AppField>
      <Notice icon="lock-closed" message={text.privacyNote} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
