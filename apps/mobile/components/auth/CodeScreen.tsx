import { SIGN_IN_CODE_LIFETIME_MIN, signInCodeSchema } from '@fettle/domain/auth';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeSignIn } from '../../hooks/auth/useCodeSignIn.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { fonts } from '../../theme.ts';
import { useAppForm } from '../form/index.ts';
import { Button, DetailScreen, PageTitle } from '../ui/index.ts';

export function CodeScreen({ signIn }: { signIn: CodeSignIn }): ReactNode {
  const { email } = signIn.step;
  const { showToast } = useToasts();
  const form = useAppForm({
    defaultValues: { code: '' },
    listeners: { onChange: signIn.clearError },
    onSubmit: ({ value }) => signIn.verifyCode({ email, code: value.code }),
  });

  async function resendCode(): Promise<void> {
    if (!(await signIn.requestCode(email))) return;
    form.reset();
    showToast({ message: 'A new code is on its way.' });
  }

  const footer = (
    <form.AppForm>
      <form.SubmitButton label={signIn.error?.status === null ? 'Try again' : 'Continue'} />
    </form.AppForm>
  );
  return (
    <DetailScreen title="Sign in" onBack={signIn.restartSignIn} footer={footer}>
      <PageTitle
        title="Check your email"
        description={`We sent a 6-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
      />
      <form.AppField name="code" validators={{ onChange: signInCodeSchema }}>
        {(field) => (
          <field.TextField
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            error={signIn.error?.message}
            onSubmitEditing={() => void form.handleSubmit()}
            style={styles.code}
          />
        )}
      </form.AppField>
      <Button label="Send a new code" variant="text" size="small" onPress={resendCode} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.semibold,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
