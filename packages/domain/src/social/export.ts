import type { ChallengeEntry, ChallengeView } from './challenges.ts';
import type { DuelView } from './duels.ts';
import type { GroupRemoval, GroupView } from './groups.ts';
import type { GroupNotice } from './notices.ts';
import type { Person } from './people.ts';
import type { ResultShare } from './shared-results.ts';

/** The response of `GET /social/export`. */
export interface SocialExport {
  groups: GroupView[];
  groupRemovals: GroupRemoval[];
  notices: GroupNotice[];
  challenges: ChallengeView[];
  challengeEntries: ChallengeEntry[];
  resultShares: ResultShare[];
  friendCode: string | null;
  friends: Person[];
  blockedPeople: Person[];
  duels: DuelView[];
}
