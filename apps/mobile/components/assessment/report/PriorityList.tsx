import {
  type AssessmentResult,
  FITNESS_DOMAIN_LABELS,
  isPregnant,
  isScoredResult,
  listTrainingPriorities,
  type TrainingPriority,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAdvisedExercise } from '../../../hooks/assessment/useAdvisedExercise.ts';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { colors, domainStyles } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { IconTile, ListCard, ListRow, Pill, SectionHeader, Touchable } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';
import { openExercise } from '../navigation.ts';

const IMAGE_SIZE = 44;

function PriorityRow({ priority }: { priority: TrainingPriority }): ReactNode {
  const { domain, result } = priority;
  const exercise = useAdvisedExercise(priority);
  const rowProps = {
    title: FITNESS_DOMAIN_LABELS[domain],
    trailing: <Pill label={String(result.score)} color={domainStyles[domain].color} />,
  };
  if (!exercise) {
    return (
      <ListRow
        {...rowProps}
        leading={<DomainIcon domain={domain} size={IMAGE_SIZE} />}
        description="Ask a health professional what suits you"
      />
    );
  }
  return (
    <Touchable onPress={() => openExercise(exercise.code)}>
      <ListRow
        {...rowProps}
        leading={<Poster clipCode={exercise.code} size={IMAGE_SIZE} />}
        description={exercise.description}
      />
    </Touchable>
  );
}

export function PriorityList({
  title,
  results,
}: {
  title: string;
  results: readonly AssessmentResult[];
}): ReactNode {
  const member = useAssessedMember();
  if (isPregnant(member) || !results.some(isScoredResult)) return null;
  const priorities = listTrainingPriorities(results, member);
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {priorities.map((priority) => (
          <PriorityRow key={priority.domain} priority={priority} />
        ))}
        {priorities.length === 0 && (
          <ListRow
            leading={<IconTile name="checkmark-circle" color={colors.green} />}
            title="Carry on with your plan"
            description="None of your scores needs extra work"
          />
        )}
      </ListCard>
    </>
  );
}
