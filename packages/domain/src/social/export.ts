import type { ChallengeEntry, ChallengeView } from './challenges.ts';
import type { DuelView } from './duels.ts';
import type { GroupView } from './groups.ts';
import type { Person } from './people.ts';
import type { ResultShare } from './shared-results.ts';

/** The response of `GET /social/export`. */
export interface SocialExport {
  groups: GroupView[];
  challenges: ChallengeView[];
  challengeEntries: ChallengeEntry[];
  resultShares: ResultShare[];
  friendCode: string | null;
  friends: Person[];
  duels: DuelView[];
}
