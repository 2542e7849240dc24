import { planWeek } from '@fettle/domain/planning';
import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { buildWeekPlanInput } from '../../support/records/planning.ts';
import type { createSignedInPhone } from '../support/app.tsx';

export type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

/** Makes the default test date, a Thursday, a training day. */
export const THURSDAY_PROFILE: Partial<Profile> = {
  trainingWeekdays: ['tuesday', 'thursday', 'saturday'],
};

/** Builds the upsert of the plan that was stored on Monday for `THURSDAY_PROFILE`. */
export function buildStoredPlanChange() {
  const plan = planWeek(buildWeekPlanInput(THURSDAY_PROFILE));
  return createUpsert('plans', { ...plan, updatedAt: plan.createdAt });
}

export async function loadStoredPlans(phone: Phone) {
  return (await phone.openStoredSession()).store.loadRecords('plans');
}
