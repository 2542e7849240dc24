import { formatNumber, groupByKey, type LocalDate, sortByKey, sumValues } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import type { DiaryDay, FoodEntry, MealSlot } from './schema.ts';
import { KCAL_TOLERANCE } from './shortfall.ts';
import { getMinimumKcal, isOnGlp1Therapy } from './targets.ts';

const MAIN_SLOTS: MealSlot[] = ['breakfast', 'lunch', 'dinner'];
const LOW_INTAKE_DAY_COUNT = 3;

type IntakeEntry = Pick<FoodEntry, 'date' | 'slot' | 'kcal'>;
type DayStatement = Pick<DiaryDay, 'date' | 'isFullyLogged'>;

export interface Diary {
  logs: readonly IntakeEntry[];
  diaryDays: readonly DayStatement[];
}

export interface DayIntake {
  date: LocalDate;
  kcal: number;
}

/** The member's `statement` decides. Without one, the day needs all three main meals. */
export function isDayFullyLogged(logs: readonly IntakeEntry[], statement?: DayStatement): boolean {
  if (statement) return statement.isFullyLogged;
  return MAIN_SLOTS.every((slot) => logs.some((log) => log.slot === slot));
}

function listIntakes(diary: Diary, isCounted: typeof isDayFullyLogged): DayIntake[] {
  const statements = new Map(diary.diaryDays.map((day) => [day.date, day]));
  const intakes = [...groupByKey(diary.logs, (log) => log.date)]
    .filter(([date, logs]) => isCounted(logs, statements.get(date)))
    .map(([date, logs]) => ({ date, kcal: sumValues(logs, (log) => log.kcal) }));
  return sortByKey(intakes, ({ date }) => date);
}

/** Returns the fully logged days, oldest first. */
export function listFullyLoggedDays(diary: Diary): DayIntake[] {
  return listIntakes(diary, isDayFullyLogged);
}

/**
 * Returns the prompt for a member on GLP-1 therapy whose last three logged days in `pastDiary` are
 * under the minimum. A day with skipped meals counts, unless the member says that it is incomplete.
 */
export function describeLowIntake(profile: Profile, pastDiary: Diary): string | null {
  if (!isOnGlp1Therapy(profile)) return null;
  const minimumKcal = getMinimumKcal(profile);
  const lowDays = listIntakes(pastDiary, (_logs, statement) => statement?.isFullyLogged ?? true)
    .slice(-LOW_INTAKE_DAY_COUNT)
    .filter(({ kcal }) => kcal < minimumKcal * (1 - KCAL_TOLERANCE));
  if (lowDays.length < LOW_INTAKE_DAY_COUNT) return null;
  return `Your last three logged days are under ${formatNumber(minimumKcal)} kcal. Eating this little can cost you muscle. Try small meals with protein, and tell your prescriber if you can’t eat more.`;
}
