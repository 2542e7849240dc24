import type { ChallengeEntryRequest, ChallengeView } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useServices } from '../../../providers/services-context.ts';
import { TestRunner } from '../../assessment/TestRunner.tsx';
import { EntryReviewScreen } from './EntryReviewScreen.tsx';

export function EnterChallengeScreen({ challenge }: { challenge: ChallengeView }): ReactNode {
  const { generateId } = useServices();
  const { sharesEntriesByDefault } = useProfile();
  const [entry, setEntry] = useState<ChallengeEntryRequest | null>(null);

  if (entry) return <EntryReviewScreen challenge={challenge} entry={entry} onChange={setEntry} />;
  return (
    <TestRunner
      testCode={challenge.testCode}
      variant={challenge.variant}
      onComplete={({ rawValue, cameraVerified }) =>
        setEntry({
          id: generateId(),
          value: rawValue,
          cameraVerified,
          shared: sharesEntriesByDefault,
        })
      }
    />
  );
}
