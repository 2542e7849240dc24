import {
  AI_REQUEST_TIMEOUT_MS,
  type AiPlan,
  buildAiPlanRequest,
  buildValidAiPlanSchema,
  planWeekWithAi,
} from '@fettle/domain/ai';
import { getPlanningHistoryStart } from '@fettle/domain/planning';
import { ApiError } from '../../api/client.ts';
import type { UserSession } from '../../providers/user-session.ts';
import { isKnownEmptySession } from '../../storage/empty-sessions.ts';
import type { WeekPlan } from './useWeekPlan.ts';

/** Resolves to `undefined` offline, and on a timeout, a refusal or an invalid answer. */
async function fetchAiPlan(
  { api, store }: UserSession,
  week: WeekPlan,
): Promise<AiPlan | undefined> {
  const recentSets = await store.loadRecords('setLogs', {
    from: getPlanningHistoryStart(week.today),
  });
  const body = buildAiPlanRequest(week.member, recentSets);
  try {
    const answer = await api.sendRequest('POST', '/ai/plan', {
      body,
      timeoutMs: AI_REQUEST_TIMEOUT_MS,
    });
    return buildValidAiPlanSchema(body).safeParse(answer).data;
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

export type AiPlanOutcome = 'stored' | 'noConsent' | 'unavailable' | 'superseded';

export const AI_PLAN_MESSAGES: Record<AiPlanOutcome, string> = {
  stored: 'AI help chose this week’s exercises.',
  noConsent: 'Your plan is up to date with your settings and history.',
  unavailable: 'AI help isn’t available right now, so this is your standard plan.',
  superseded: 'Your plan changed in the meantime, so we kept the newer one.',
};

/** Replaces the unstarted workouts of the stored `week.plan` with those of an AI plan. */
export async function requestAiPlan(
  userSession: UserSession,
  week: WeekPlan,
): Promise<AiPlanOutcome> {
  const { store, syncClient } = userSession;
  if (!store.getProfile()?.aiHelpConsent) return 'noConsent';

  // The sync delivers a new consent to the server, and another phone's plan to this one.
  await syncClient.runSync();
  const aiPlan = await fetchAiPlan(userSession, week);
  if (!aiPlan) return 'unavailable';

  // A session, a check-in or another plan may have been stored during the request.
  const { weekStart, createdAt } = week.plan;
  const storedSessions = await store.loadRecords('trainingSessions', { from: weekStart });
  const sessions = storedSessions.filter((session) => !isKnownEmptySession(store, session));
  const [latestPlan] = await store.loadRecords('plans', { from: weekStart, to: weekStart });
  if (latestPlan?.createdAt !== createdAt) return 'superseded';

  const input = { member: week.member, today: week.today, sessions, latestPlan, createdAt };
  await store.saveRecord('plans', planWeekWithAi(input, aiPlan));
  return 'stored';
}
