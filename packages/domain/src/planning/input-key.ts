import { FITNESS_DOMAINS } from '../assessment/index.ts';
import { hashValues } from '../common/index.ts';
import { isOlderAdult } from '../screening/index.ts';
import { getScoreBand, type Member } from './member.ts';

const INPUT_TOPICS = ['settings', 'health', 'results', 'calibration', 'ownTraining'] as const;
export type InputTopic = (typeof INPUT_TOPICS)[number];

const TOPIC_SEPARATOR = '|';

function hashOwnTraining({ routines = [], workoutEdits = [], dislikedExercises }: Member): number {
  const records = [...routines.filter(({ weekdays }) => weekdays.length > 0), ...workoutEdits];
  const versions = records.map(({ id, updatedAt }) => id + updatedAt);
  return hashValues([...versions, ...(dislikedExercises ?? [])].sort());
}

/** Serializes the inputs whose change makes a stored plan outdated, one section for each topic. */
export function buildPlanInputKey(member: Member): string {
  const { limits, priorityAreas = [] } = member;
  const inputs: Record<InputTopic, unknown> = {
    settings: [
      member.goalPath,
      member.sessionMin,
      member.trainingExperience ?? null,
      [...member.trainingWeekdays].sort(),
      [...member.equipment].sort(),
    ],
    health: [
      [...limits.flags].sort(),
      [...limits.injuredAreas].sort(),
      limits.impactCause,
      limits.isGentleOnly,
      limits.isVolumeReduced,
      limits.needsPelvicFloorWork,
      isOlderAdult(member),
    ],
    results: [
      priorityAreas.map(({ domain, score, exerciseCodes }) => [domain, score, exerciseCodes[0]]),
      FITNESS_DOMAINS.map((domain) => getScoreBand(member, domain)),
    ],
    calibration: new Set(member.calibratedCodes).size,
    ownTraining: hashOwnTraining(member),
  };
  return INPUT_TOPICS.map((topic) => JSON.stringify(inputs[topic])).join(TOPIC_SEPARATOR);
}

/** Returns the topics in which two results of `buildPlanInputKey` differ. */
export function listChangedTopics(previousKey: string, currentKey: string): InputTopic[] {
  const previousSections = previousKey.split(TOPIC_SEPARATOR);
  const currentSections = currentKey.split(TOPIC_SEPARATOR);
  return INPUT_TOPICS.filter((_, index) => previousSections[index] !== currentSections[index]);
}
