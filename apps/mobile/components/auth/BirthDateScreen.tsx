import { getInitialBirthDate, MIN_AGE } from '@fettle/domain/auth';
import { computeAge, type LocalDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import type { CodeSignIn } from '../../hooks/auth/useCodeSignIn.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { Button, DetailScreen, FieldFrame, PageTitle, Text } from '../ui/index.ts';
import { PolicyLinks } from './PolicyLinks.tsx';

interface BirthDateScreenProps {
  signIn: CodeSignIn;
  code: string;
}

export function BirthDateScreen({ signIn, code }: BirthDateScreenProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [birthDate, setBirthDate] = useState<LocalDate | null>(null);

  async function createAccount(): Promise<void> {
    if (birthDate) await signIn.verifyCode({ email: signIn.step.email, code, birthDate });
  }

  function changeBirthDate(date: LocalDate): void {
    signIn.clearError();
    setBirthDate(date);
  }

  const hint = birthDate
    ? `That makes you ${computeAge(birthDate, today)}. It can’t be changed later.`
    : 'Check it carefully: it can’t be changed later.';
  const footer = (
    <>
      <Text variant="caption" align="center">
        By continuing you confirm that you are {MIN_AGE} or older, and accept the terms of use.
      </Text>
      <PolicyLinks />
      <Button label="Create my account" isDisabled={birthDate === null} onPress={createAccount} />
    </>
  );
  return (
    <DetailScreen title="New account" onBack={signIn.restartSignIn} footer={footer}>
      <PageTitle title="When were you born?" description="We compare you with people your age." />
      <FieldFrame label="Date of birth" hint={hint} error={signIn.error?.message}>
        <DatePicker
          label="Date of birth"
          value={birthDate}
          initialDate={getInitialBirthDate(today)}
          maxDate={today}
          onChange={changeBirthDate}
        />
      </FieldFrame>
    </DetailScreen>
  );
}
