import type { Exercise } from '@fettle/domain/exercises';
import { findSetting, getLoadLimits, type LoadLimits } from '@fettle/domain/loads';
import type { ExerciseSetting, SetTarget } from '@fettle/domain/training-records';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useProfile } from '../useProfile.ts';
import { useRecords } from '../useRecords.ts';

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
  const settings = useRecords('exerciseSettings');
  const setting = findSetting(settings, exercise.code) ?? DEFAULT_SETTING;

  function saveSetting(fields: Partial<SettingFields>): Promise<void> {
    return store.saveRecord('exerciseSettings', { ...setting, ...fields, id: exercise.code });
  }

  return {
    setting,
    limits: getLoadLimits(exercise, settings, useProfile().units),
    saveSetting,
    overrideTarget({ kg, reps }) {
      const at = clock.getCurrentTime().toISOString();
      return saveSetting({ override: { type: 'target', kg, reps, at } });
    },
    chooseEasierVariant() {
      const at = clock.getCurrentTime().toISOString();
      return saveSetting({ override: { type: 'easierVariant', at } });
    },
  };
}
