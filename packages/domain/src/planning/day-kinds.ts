import { WEEKDAYS } from '../profile/index.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';

/** A beginner's further days are conditioning days, unless their goal is muscle gain. */
const MAX_BEGINNER_LIFTING_DAY_COUNT = 3;

type DayKind = 'lifting' | 'conditioning' | 'rest';
type Schedule = Pick<Member, 'goalPath' | 'trainingWeekdays' | 'trainingExperience'>;

export function countLiftingDays({
  goalPath,
  trainingWeekdays,
  trainingExperience,
}: Schedule): number {
  const maxDayCount =
    trainingExperience === 'beginner' && goalPath !== 'muscleGain'
      ? MAX_BEGINNER_LIFTING_DAY_COUNT
      : GOAL_RULES[goalPath].maxLiftingDayCount;
  return Math.min(trainingWeekdays.length, maxDayCount);
}

/** Returns the kind of each weekday, with the lifting days spread over the training days. */
export function listDayKinds(schedule: Schedule, liftingDayCount: number): DayKind[] {
  const trainingWeekdays = WEEKDAYS.filter((weekday) =>
    schedule.trainingWeekdays.includes(weekday),
  );
  const liftingWeekdays = Array.from(
    { length: liftingDayCount },
    (_, index) => trainingWeekdays[Math.ceil((index * trainingWeekdays.length) / liftingDayCount)],
  );
  return WEEKDAYS.map((weekday) => {
    if (liftingWeekdays.includes(weekday)) return 'lifting';
    return trainingWeekdays.includes(weekday) ? 'conditioning' : 'rest';
  });
}

/** True for exactly three lifting days that are consecutive, also from Saturday to Monday. */
export function hasThreeConsecutiveLiftingDays(schedule: Schedule): boolean {
  if (countLiftingDays(schedule) !== 3) return false;
  const kinds = listDayKinds(schedule, 3);
  return kinds.some((_, index) =>
    [0, 1, 2].every((offset) => kinds[(index + offset) % kinds.length] === 'lifting'),
  );
}
