import type { Exercise } from '@fettle/domain/exercises';
import { findSetting, getExerciseLimits, type LoadLimits } from '@fettle/domain/loads';
import { hasEffortCeiling } from '@fettle/domain/screening';
import type { ExerciseSetting, SetTarget } from '@fettle/domain/training-records';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useLoadContext } from './useLoadContext.ts';

type SettingFields = Omit<ExerciseSetting, 'id' | 'updatedAt'>;

const DEFAULT_SETTING: SettingFields = { stepKg: null, maxLoadKg: null, override: null };

interface ExerciseSettingState {
  setting: SettingFields;
  limits: LoadLimits;
  saveSetting: (fields: Partial<SettingFields>) => Promise<void>;
  overrideTarget: (target: SetTarget) => Promise<void>;
  chooseEasierVariant: () => Promise<void>;
}

export function useExerciseSetting(exercise: Exercise): ExerciseSettingState {
  const { clock } = useServices();
  const { store } = useUserSession();
  const context = useLoadContext();
  const setting = findSetting(context.settings, exercise.code) ?? DEFAULT_SETTING;

  function saveSetting(fields: Partial<SettingFields>): Promise<void> {
    return store.saveRecord('exerciseSettings', { ...setting, ...fields, id: exercise.code });
  }

  return {
    setting,
    limits: getExerciseLimits(exercise, context),
    saveSetting,
    overrideTarget({ kg, assistanceKg, reps }) {
      const at = clock.getCurrentTime().toISOString();
      const hasCeiling = hasEffortCeiling(context.member.limits, exercise);
      return saveSetting({
        override: { type: 'target', kg, assistanceKg, reps, at, hasEffortCeiling: hasCeiling },
      });
    },
    chooseEasierVariant() {
      const at = clock.getCurrentTime().toISOString();
      return saveSetting({ override: { type: 'easierVariant', at } });
    },
  };
}
