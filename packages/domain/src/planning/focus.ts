import { type FitnessDomain, formatWeeklyCount } from '../assessment/index.ts';
import { BUILT_IN_CATALOG, type Exercise } from '../exercises/index.ts';
import { getBlock } from './blocks.ts';
import type { FocusArea, Member } from './member.ts';
import { isSteadyCardio } from './movements.ts';
import type { FocusWork, PlanDraft } from './schema.ts';
import { selectExercise } from './selection.ts';

const UNTESTED_WEEKLY_COUNT = 3;

/** The work for a chosen domain without a score, or whose advised exercises are all ruled out. */
const DEFAULT_FOCUS_CODES: Record<FitnessDomain, readonly string[]> = {
  strength: ['pushUp', 'kneePushUp', 'wallPushUp'],
  cardio: ['briskWalk', 'gentleWalk'],
  flexibility: ['hamstringStretch'],
  balance: ['singleLegBalance', 'tandemStand'],
  bodyComposition: ['briskWalk', 'gentleWalk'],
  functional: ['bodyweightSquat', 'chairSitToStand'],
};

/** A focus area with the exercise that was selected for it. */
export interface Focus extends FocusArea {
  exercise: Exercise;
}

function getChosenArea(domain: FitnessDomain, member: Member): FocusArea {
  const { priorityAreas = [], testedAreas = [] } = member;
  const area = [...priorityAreas, ...testedAreas].find((item) => item.domain === domain);
  return area ?? { domain, score: null, exerciseCodes: [], weeklyCount: UNTESTED_WEEKLY_COUNT };
}

/** Returns the areas that `member` chose for the block, or else those of their test results. */
export function listFocuses(member: Member): Focus[] {
  if (member.limits.isGentleOnly) return [];
  const chosenAreas = getBlock(member).chosenDomains?.map((domain) =>
    getChosenArea(domain, member),
  );
  return (chosenAreas ?? member.priorityAreas ?? []).flatMap((area) => {
    const codes = [...area.exerciseCodes, ...DEFAULT_FOCUS_CODES[area.domain]];
    const exercise = selectExercise(codes, member);
    return exercise ? [{ ...area, exercise }] : [];
  });
}

/** True when `focus` lengthens the steady cardio. */
export function addsCardioMinutes({ domain, exercise }: Focus): boolean {
  return domain === 'cardio' || isSteadyCardio(exercise);
}

/** Returns what a full week of `plan` does for `domain`, if that is one of its focus areas. */
export function findFocusWork(plan: PlanDraft, domain: FitnessDomain): FocusWork | undefined {
  return plan.focusWork?.find((work) => work.domain === domain);
}

/** Formats `Ankle rock, 3 times a week`. */
export function describeFocusWork({ code, weeklyCount }: FocusWork): string {
  return `${BUILT_IN_CATALOG.getExercise(code).name}, ${formatWeeklyCount(weeklyCount)}`;
}
