import { buildOwnExerciseCode } from '@fettle/domain/own-exercises';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { PlannedExercise } from '@fettle/domain/training-records';
import type { DemoMember } from './member.ts';

function buildEntry(
  code: string,
  targetReps: number,
  supersetNo: number | null = null,
): PlannedExercise {
  return {
    code,
    role: 'main',
    targetSets: 3,
    targetReps,
    restSeconds: 60,
    isChosen: true,
    supersetNo,
  };
}

/** Builds an own exercise and a routine without a weekday, which leave the plan unchanged. */
export function buildOwnTraining({ today }: DemoMember): Change[] {
  const updatedAt = new Date(`${today}T00:00`).toISOString();
  const ownCode = buildOwnExerciseCode(crypto.randomUUID());
  return [
    createUpsert('ownExercises', {
      id: ownCode,
      updatedAt,
      name: 'Zottman curl',
      muscles: ['biceps', 'forearms'],
      equipment: 'twoDumbbells',
      kind: 'weighted',
      isArchived: false,
    }),
    createUpsert('routines', {
      id: crypto.randomUUID(),
      updatedAt,
      name: 'Hotel 30',
      weekdays: [],
      exercises: [
        buildEntry('gobletSquat', 12),
        buildEntry('dumbbellFloorPress', 10, 1),
        buildEntry('dumbbellRow', 10, 1),
        buildEntry('dumbbellRomanianDeadlift', 12),
        { ...buildEntry(ownCode, 12), role: 'accessory' },
      ],
    }),
  ];
}
