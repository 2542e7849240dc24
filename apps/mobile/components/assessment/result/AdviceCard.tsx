import {
  findTrainingTip,
  getTrainingAdvice,
  isPregnant,
  type ScoredResult,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAdvisedExercise } from '../../../hooks/assessment/useAdvisedExercise.ts';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { domainStyles } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { openExercise, openPlan } from '../navigation.ts';

/** The exercise and the tip that suit the score of `result`. */
export function AdviceCard({ result }: { result: ScoredResult }): ReactNode {
  const member = useAssessedMember();
  const advice = getTrainingAdvice(result);
  const exercise = useAdvisedExercise(advice);
  if (!exercise || isPregnant(member) || member.isGentleOnly) return null;

  const { code, description, isPlanned } = exercise;
  const tip = findTrainingTip(result, member);
  return (
    <ListCard>
      <ListRow
        leading={<Poster clipCode={code} size={44} />}
        title={isPlanned ? 'In your plan' : 'Try this'}
        description={description}
        onPress={isPlanned ? openPlan : () => openExercise(code)}
      />
      {tip !== null && (
        <ListRow
          leading={<IconTile name="bulb" size={44} color={domainStyles[result.domain].color} />}
          title="What helps"
          description={tip}
        />
      )}
    </ListCard>
  );
}
