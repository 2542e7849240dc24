import { formatExerciseSubtitle } from '@fettle/domain/exercise-search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { ExerciseProgress } from './ExerciseProgress.tsx';
import { DemoVideo } from '../media/DemoVideo.tsx';
import { ExerciseNote } from '../notes/ExerciseNote.tsx';
import { DetailScreen, EmptyState, PageTitle } from '../ui/index.ts';
import { DislikeSwitch } from '../exercises/DislikeSwitch.tsx';
import { OwnExerciseActions } from './OwnExerciseActions.tsx';
import { SuitabilityNotice } from './SuitabilityNotice.tsx';
import { TechniqueCard } from '../exercises/TechniqueCard.tsx';
import { Variations } from './Variations.tsx';

export function ExerciseScreen({ exerciseCode }: { exerciseCode: string }): ReactNode {
  const exercise = useCatalog().findExercise(exerciseCode);
  if (!exercise) {
    return (
      <DetailScreen title="Exercise">
        <EmptyState
          icon="barbell"
          title="We can’t find that exercise"
          message="It may need a newer version of Fettle."
          action={{ label: 'Browse exercises', onPress: () => router.replace('/exercises') }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen title="Exercise">
      <PageTitle title={exercise.name} description={formatExerciseSubtitle(exercise)} />
      <SuitabilityNotice exercise={exercise} />
      {!exercise.isOwn && <DemoVideo clipCode={exercise.code} label={exercise.name} />}
      <ExerciseNote exercise={exercise} />
      <TechniqueCard exercise={exercise} />
      <ExerciseProgress exerciseCode={exercise.code} />
      <Variations exercise={exercise} />
      {exercise.isOwn ? (
        <OwnExerciseActions code={exercise.code} />
      ) : (
        <DislikeSwitch code={exercise.code} />
      )}
    </DetailScreen>
  );
}
