import type { ReactNode } from 'react';
import { useCodeSignIn } from '../../hooks/auth/useCodeSignIn.ts';
import { useAndroidBack } from '../../hooks/useAndroidBack.ts';
import { BirthDateScreen } from './BirthDateScreen.tsx';
import { CodeScreen } from './CodeScreen.tsx';
import { WelcomeScreen } from './WelcomeScreen.tsx';

export function SignInFlow(): ReactNode {
  const signIn = useCodeSignIn();
  const { step } = signIn;
  useAndroidBack(step.name === 'email' ? undefined : signIn.restartSignIn);

  switch (step.name) {
    case 'email':
      return <WelcomeScreen signIn={signIn} />;
    case 'code':
      return <CodeScreen signIn={signIn} />;
    case 'birthDate':
      return <BirthDateScreen signIn={signIn} code={step.code} />;
  }
}
