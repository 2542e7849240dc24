import type { FitnessDomain } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { domainStyles } from '../../../theme.ts';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { SuggestionRow } from '../SuggestionRow.tsx';

const DOMAIN_TIPS: Record<FitnessDomain, string> = {
  strength: 'Lift twice a week, and add a rep or a little weight when a set feels easy.',
  cardio: 'Build up to 150 minutes a week of brisk walking, cycling or similar.',
  flexibility: 'Stretch when you’re warm, about 30 seconds a side, on most days.',
  balance: 'Stand on one leg beside a worktop for a minute or two each day.',
  bodyComposition: 'Regular activity, sleep and balanced meals matter more than one reading.',
  functional: 'Practise squats or chair stands twice a week, and take the stairs.',
};

/** What helps in `domain`, and the test to take next. */
export function AdviceCard({ domain }: { domain: FitnessDomain }): ReactNode {
  const overview = useAssessmentOverview();
  const checkUp = useCheckUp();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="bulb" color={domainStyles[domain].color} />}
        title="What helps"
        description={DOMAIN_TIPS[domain]}
      />
      {!checkUp.isStarted && <SuggestionRow overview={overview} />}
    </ListCard>
  );
}
