import {
  type AssessmentResult,
  buildAssessedMember,
  getTrainingAdvice,
  listDomainScores,
  listFeasiblePushUpCodes,
  listTrainingPriorities,
  type ScoredResult,
} from '../assessment/index.ts';
import { addCalendarDays, getWeekStart, type LocalDate } from '../common/index.ts';
import {
  getExerciseHistory,
  listPerformedCodes,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import { findExercise } from '../exercises/index.ts';
import type { MemberProfile } from '../screening/index.ts';
import type { Calibration } from '../training-records/index.ts';
import { getPlanningHistoryStart } from './history.ts';
import type { FocusArea, Member } from './member.ts';
import { indexReachedSetSeconds } from './reached-targets.ts';
import { listStalledLifts } from './stalls.ts';

const DETRAINING_DAY_COUNT = 12 * 7;

interface MemberRecords {
  member: MemberProfile;
  today: LocalDate;
  history: TrainingHistory;
  results: readonly AssessmentResult[];
  calibrations: readonly Calibration[];
}

function toFocusArea(result: ScoredResult): FocusArea {
  const { exerciseCodes, weeklyCount } = getTrainingAdvice(result);
  return { domain: result.domain, score: result.score, exerciseCodes, weeklyCount };
}

function isDetrained(history: TrainingHistory, today: LocalDate): boolean {
  const from = addCalendarDays(today, -DETRAINING_DAY_COUNT);
  return history.size > 0 && listPerformedCodes(history, from).length === 0;
}

function isMastered(code: string, history: TrainingHistory): boolean {
  const maxReps = findExercise(code)?.targetRange?.max ?? Infinity;
  return getExerciseHistory(history, code).recordSets.some(({ reps }) => reps >= maxReps);
}

export function buildPlanningMember(records: MemberRecords): Member & MemberProfile {
  const { member, today, history, results, calibrations } = records;
  const priorities = listTrainingPriorities(
    results,
    buildAssessedMember(member, member.age, today),
  );
  // An exercise of which the member never completed a rep must not count as familiar.
  const recentCodes = listPerformedCodes(history, getPlanningHistoryStart(today)).filter(
    (code) => getExerciseHistory(history, code).recordSets.length > 0,
  );
  const domainScores = listDomainScores(results);
  return {
    ...member,
    priorityAreas: priorities.map(({ result }) => toFocusArea(result)),
    testedAreas: domainScores.map(toFocusArea),
    calibratedCodes: calibrations.map((calibration) => calibration.exerciseCode),
    recentCodes,
    masteredCodes: recentCodes.filter((code) => isMastered(code, history)),
    feasibleCodes: domainScores.flatMap(listFeasiblePushUpCodes),
    reachedSetSeconds: indexReachedSetSeconds(history, today),
    stalledLifts: listStalledLifts(history, addCalendarDays(getWeekStart(today), -7)),
    isDetrained: isDetrained(history, today),
    walkRunCount: getExerciseHistory(history, 'walkRun').entryCount,
  };
}
