import { FITNESS_DOMAIN_LABELS } from '../assessment/index.ts';
import { formatList } from '../common/index.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { describeEffortLimit, type MemberLimits } from '../screening/index.ts';
import { getBlock, isEasierWeek } from './blocks.ts';
import { type InputTopic, listChangedTopics } from './input-key.ts';
import type { Member } from './member.ts';
import type { PlanChange, PlanDraft } from './schema.ts';
import { listWorkoutChanges } from './workout-changes.ts';

const FIRST_BLOCK_CHANGE: PlanChange = {
  topic: 'block',
  reason: 'Your first block builds for seven weeks, then eases off for a check-up.',
};
const TIME_OFF_CHANGE: PlanChange = {
  topic: 'timeOff',
  reason: 'After your time off, sets and cardio are at their starting amounts.',
};
const AI_CHANGE: PlanChange = {
  topic: 'ai',
  reason: 'AI help chose this week’s lifts from your goal, equipment and recent training.',
};

function describeBlockChange(previous: PlanDraft, plan: PlanDraft): string | null {
  const previousBlock = getBlock(previous);
  const block = getBlock(plan);
  if (block.number !== previousBlock.number) {
    return 'A new block starts at your usual targets, with the same main lifts and new smaller exercises where you have the choice.';
  }
  if (previous.weekStart === plan.weekStart) return null;
  if (block.weekNumber === previousBlock.weekNumber) {
    return `This is week ${block.weekNumber} again, because a block counts only the weeks you train.`;
  }
  return isEasierWeek(block)
    ? 'This week’s sets are fewer or shorter, so that you’re fresh for your check-up.'
    : null;
}

function describeReducedPeriod({ trimester }: MemberLimits): string {
  if (trimester === null) return 'for 12 weeks after a birth';
  return trimester === 3 ? 'in the third trimester' : 'until you add your due date';
}

function describeHealthChange(limits: MemberLimits): string {
  if (limits.isGentleOnly) return describeEffortLimit(limits);
  if (!limits.isVolumeReduced) return 'Your workouts were adjusted to your current health answers.';
  return `Lifts have two sets and unhurried rests, and cardio stays short, ${describeReducedPeriod(limits)}.`;
}

function describeInputChange(topic: InputTopic, { limits }: Member): string {
  switch (topic) {
    case 'settings':
      return 'Your workouts were rebuilt for your new plan settings.';
    case 'health':
      return describeHealthChange(limits);
    case 'results':
      return 'Your exercises and their amounts follow your latest test results.';
    case 'calibration':
      return 'Your plan prefers the lifts that you’ve calibrated.';
    case 'ownTraining':
      return 'Your plan follows the workouts and exercises that you chose.';
  }
}

function formatFocusDomains({ focusWork }: PlanDraft): string {
  const labels = (focusWork ?? []).map(({ domain }) => FITNESS_DOMAIN_LABELS[domain].toLowerCase());
  return formatList(labels);
}

function describeFocusChange(previous: PlanDraft, plan: PlanDraft): string | null {
  const domains = formatFocusDomains(plan);
  if (domains === formatFocusDomains(previous)) return null;
  const subject = domains === '' ? 'You have no focus area now' : `Your focus is now ${domains}`;
  return getBlock(plan).chosenDomains
    ? `${subject}, as you chose.`
    : `${subject}, based on your test results and health answers.`;
}

function listStallChanges({ stalledLifts = [] }: Member): PlanChange[] {
  return stalledLifts.map(({ code, targetReps }) => ({
    topic: `stall:${code}`,
    reason: `${BUILT_IN_CATALOG.getExercise(code).name} didn’t move in four workouts, so it now has sets of ${targetReps}.`,
  }));
}

function listNewChanges(previous: PlanDraft, plan: PlanDraft, member: Member): PlanChange[] {
  const blockReason = describeBlockChange(previous, plan);
  const focusReason = describeFocusChange(previous, plan);
  const topics = listChangedTopics(previous.inputKey, plan.inputKey);

  const changes = listStallChanges(member);
  if (blockReason !== null) changes.unshift({ topic: 'block', reason: blockReason });
  if (focusReason !== null) changes.push({ topic: 'focus', reason: focusReason });
  if (member.isDetrained) changes.push(TIME_OFF_CHANGE);
  for (const topic of topics) {
    if (topic === 'results' && focusReason !== null) continue;
    changes.push({ topic, reason: describeInputChange(topic, member) });
  }
  // New inputs can change any exercise, so a comparison of workouts could name a wrong cause.
  const hasSameInputs = topics.length === 0 && focusReason === null;
  return hasSameInputs ? [...changes, ...listWorkoutChanges(previous, plan, member)] : changes;
}

/**
 * Returns the reasons for which `plan` differs from the week before. If `previous` is an earlier
 * version of the same week, its reasons stay, except those whose topic has a newer one.
 */
export function listPlanChanges(
  previous: PlanDraft | null,
  plan: PlanDraft,
  member: Member,
): PlanChange[] {
  const isSameWeek = previous?.weekStart === plan.weekStart;
  const earlierChanges = isSameWeek ? (previous.changes ?? []) : [];
  const changes = [
    ...earlierChanges.filter(({ topic }) => topic !== AI_CHANGE.topic),
    ...(previous?.block ? listNewChanges(previous, plan, member) : [FIRST_BLOCK_CHANGE]),
    ...(plan.source === 'ai' ? [AI_CHANGE] : []),
  ];
  return [...new Map(changes.map((change) => [change.topic, change])).values()];
}
