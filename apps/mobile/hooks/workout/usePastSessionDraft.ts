import type { TrainingSession } from '@fettle/domain/training-records';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useLocalValue } from '../useLocalValue.ts';

type SessionDraft = TrainingSession | null;

const PAST_SESSION_DRAFT: LocalValue<SessionDraft> = {
  key: 'past-session-draft',
  defaultValue: null,
};

/** The past workout that has no set yet. It becomes a synced record with its first set. */
export function usePastSessionDraft(): [SessionDraft, (draft: SessionDraft) => Promise<void>] {
  return useLocalValue(PAST_SESSION_DRAFT);
}
