import { emailSchema, MIN_AGE } from '@fettle/domain/auth';
import { clampToRange } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { CodeSignIn } from '../../hooks/auth/useCodeSignIn.ts';
import { useAuthState } from '../../providers/auth-context.ts';
import { colors, spacing } from '../../theme.ts';
import { useAppForm } from '../form/index.ts';
import { Column, Notice, Screen, Text } from '../ui/index.ts';
import { PasskeySignInButton } from './PasskeySignInButton.tsx';
import { WelcomeArtwork } from './WelcomeArtwork.tsx';

/** The height of everything on the screen except the artwork. */
const CONTENT_HEIGHT = 510;

function SignOutNotice(): ReactNode {
  const authState = useAuthState();
  const reason = authState.status === 'signedOut' ? authState.reason : null;
  if (reason === 'expired') {
    return <Notice message="Please sign in again. Everything you logged is still on this phone." />;
  }
  return (
    reason === 'accountDeleted' && (
      <Notice tone="success" message="Your account has been deleted." />
    )
  );
}

export function WelcomeScreen({ signIn }: { signIn: CodeSignIn }): ReactNode {
  const { height } = useWindowDimensions();
  const [passkeyError, setPasskeyError] = useState<string | null>(null);

  function clearErrors(): void {
    signIn.clearError();
    setPasskeyError(null);
  }

  const form = useAppForm({
    defaultValues: { email: signIn.step.email },
    listeners: { onChange: clearErrors },
    onSubmit: ({ value }) => signIn.requestCode(emailSchema.parse(value.email)),
  });

  const footer = (
    <>
      <form.AppForm>
        <form.SubmitButton
          label={signIn.error?.status === null ? 'Try again' : 'Email me a code'}
        />
      </form.AppForm>
      <PasskeySignInButton errorMessage={passkeyError} setErrorMessage={setPasskeyError} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column align="center" justify="center" gap={spacing.xs} style={styles.hero}>
        <WelcomeArtwork size={clampToRange(height - CONTENT_HEIGHT, { min: 180, max: 320 })} />
        <Text variant="figure" role="heading" style={styles.name}>
          Fettle
        </Text>
        <Text color={colors.mutedText} align="center">
          Know your fitness. Train to match.
        </Text>
      </Column>
      <SignOutNotice />
      <form.AppField name="email" validators={{ onChange: emailSchema }}>
        {(field) => (
          <field.TextField
            label="Email"
            hint={`For adults ${MIN_AGE} and over. Your data is never sold.`}
            icon="mail-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            error={signIn.error?.message}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.sm },
  name: { marginTop: spacing.md },
});
