import { addCalendarDays, type LocalDate } from '../common/index.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { BLOCK_WEEK_COUNT, type PlanDraft, type TrainingBlock } from './schema.ts';

export const FIRST_BLOCK: TrainingBlock = {
  number: 1,
  weekNumber: 1,
  cardioWeekCount: 0,
  chosenDomains: null,
};

/** A plan that was stored without a block is in the first week of the first one. */
export function getBlock({ block }: Pick<PlanDraft, 'block'>): TrainingBlock {
  return block ?? FIRST_BLOCK;
}

export function isEasierWeek({ weekNumber }: TrainingBlock): boolean {
  return weekNumber === BLOCK_WEEK_COUNT;
}

/** Returns the sets of a main lift in the easier week: one fewer than in the first, and at least 2. */
export function countEasierWeekSets({ goalPath }: Pick<Member, 'goalPath'>): number {
  return Math.max(2, GOAL_RULES[goalPath].mainSetCount - 1);
}

/** Returns the Monday of the easier week, provided that the member trains in each week until then. */
export function getEasierWeekStart(plan: PlanDraft): LocalDate {
  return addCalendarDays(plan.weekStart, 7 * (BLOCK_WEEK_COUNT - getBlock(plan).weekNumber));
}

/** The focus of the new block follows the test results again. */
export function startNextBlock(block: TrainingBlock): TrainingBlock {
  return { ...block, number: block.number + 1, weekNumber: 1, chosenDomains: null };
}

/** Returns the block of the week after one of `block` in which `member` trained. */
export function advanceBlock(block: TrainingBlock, member: Member): TrainingBlock {
  const nextBlock = isEasierWeek(block)
    ? startNextBlock(block)
    : { ...block, weekNumber: block.weekNumber + 1 };
  const cardioWeekCount = block.cardioWeekCount + (isEasierWeek(nextBlock) ? 0 : 1);
  return {
    ...nextBlock,
    cardioWeekCount: member.limits.isVolumeReduced ? 0 : cardioWeekCount,
  };
}
