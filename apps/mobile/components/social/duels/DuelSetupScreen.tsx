import { DUEL_DAY_COUNT, isCameraTest, type Person } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useDuelMutations } from '../../../hooks/social/useDuelMutations.ts';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useAndroidBack } from '../../../hooks/useAndroidBack.ts';
import { Avatar, Button, DetailScreen, PageTitle } from '../../ui/index.ts';
import { ExclusionNotice } from '../common/ExclusionNotice.tsx';
import { DEFAULT_COMPETITION_TEST, TestPicker, VariantPicker } from '../common/TestPicker.tsx';

interface DuelSetupScreenProps {
  opponent: Person;
  onBack: () => void;
}

export function DuelSetupScreen({ opponent, onBack }: DuelSetupScreenProps): ReactNode {
  const { startDuel } = useDuelMutations();
  const navigateIfFocused = useFocusedNavigation();
  const [test, setTest] = useState(DEFAULT_COMPETITION_TEST);
  const exclusion = useTestExclusion(test);
  useAndroidBack(onBack);

  async function sendChallenge(): Promise<void> {
    const duel = await startDuel({ ...test, opponentId: opponent.userId });
    navigateIfFocused(() => router.replace(`/duels/${duel.id}`));
  }

  return (
    <DetailScreen
      title="New duel"
      onBack={onBack}
      footer={
        exclusion === null ? (
          <Button label="Send challenge" icon="flash" onPress={sendChallenge} />
        ) : (
          <ExclusionNotice exclusion={exclusion} />
        )
      }
    >
      <PageTitle
        overline={`You vs ${opponent.displayName}`}
        title="Pick a test"
        description={`You both have ${DUEL_DAY_COUNT} days to record it.`}
        trailing={<Avatar name={opponent.displayName} size={56} />}
      />
      <TestPicker
        value={test}
        onChange={setTest}
        isTestAllowed={isCameraTest}
        selectionDetail={<VariantPicker value={test} onChange={setTest} isLabelHidden />}
      />
    </DetailScreen>
  );
}
