import type { AssessmentResult } from '@fettle/domain/assessment';
import type { Profile } from '@fettle/domain/profile';
import type {
  Challenge,
  ChallengeEntry,
  Duel,
  Group,
  GroupMembership,
  GroupNotice,
  GroupRemoval,
  Person,
  ResultShare,
} from '@fettle/domain/social';
import type { FakeUser } from '../state.ts';
import { FakeTable } from './table.ts';

export class FakeSocialTables {
  readonly groups = new FakeTable<Group>('id');
  readonly memberships = new FakeTable<GroupMembership>('groupId', 'userId');
  readonly removals = new FakeTable<GroupRemoval>('groupId', 'userId');
  readonly notices = new FakeTable<GroupNotice>('userId', 'id');
  readonly challenges = new FakeTable<Challenge>('id');
  readonly entries = new FakeTable<ChallengeEntry>('challengeId', 'userId', 'id');
  readonly shares = new FakeTable<ResultShare>('groupId', 'userId', 'resultId');
  readonly friendCodes = new FakeTable<{ userId: string; code: string }>('userId');
  readonly friendships = new FakeTable<{ userId: string; friendId: string }>('userId', 'friendId');
  readonly blocks = new FakeTable<{ userId: string; blockedId: string }>('userId', 'blockedId');
  readonly duels = new FakeTable<Duel>('id');
  private readonly usersById: Map<string, FakeUser>;

  constructor(usersById: Map<string, FakeUser>) {
    this.usersById = usersById;
  }

  findProfile(userId: string | null): Profile | undefined {
    const user = userId === null ? undefined : this.usersById.get(userId);
    return user?.isDeleted ? undefined : user?.syncLog.state.profile?.fields;
  }

  getPerson(userId: string): Person {
    const profile = this.findProfile(userId);
    if (!profile) throw new Error(`User ${userId} has no profile`);
    return { userId, displayName: profile.displayName };
  }

  findResult(userId: string, resultId: string): AssessmentResult | undefined {
    const results = this.usersById.get(userId)?.syncLog.listRecords('assessmentResults');
    return results?.find(({ id }) => id === resultId);
  }

  /** Emulates the cascading foreign keys and `removeUserFromSocial`. */
  deleteOrphanedRows(): void {
    const isUserDeleted = (userId: string | null): boolean => !this.findProfile(userId);
    const hasGroup = ({ groupId }: { groupId: string }): boolean =>
      this.groups.hasRow({ id: groupId });
    const hasMembership = ({ groupId, userId }: ChallengeEntry | ResultShare): boolean =>
      this.memberships.hasRow({ groupId, userId });

    this.memberships.retainRows((row) => hasGroup(row) && !isUserDeleted(row.userId));
    this.removals.retainRows(hasGroup);
    this.challenges.retainRows(hasGroup);
    this.entries.retainRows(
      (entry) => hasMembership(entry) && this.challenges.hasRow({ id: entry.challengeId }),
    );
    this.shares.retainRows(
      (share) =>
        hasMembership(share) && this.findResult(share.userId, share.resultId) !== undefined,
    );
    this.friendCodes.retainRows((row) => !isUserDeleted(row.userId));
    this.friendships.retainRows(
      (row) => !isUserDeleted(row.userId) && !isUserDeleted(row.friendId),
    );
    this.blocks.retainRows((row) => !isUserDeleted(row.userId) && !isUserDeleted(row.blockedId));
    for (const duel of this.duels.listRows()) {
      if (isUserDeleted(duel.challengerId)) {
        Object.assign(duel, { status: 'expired', challengerId: null, challengerResult: null });
      }
      if (isUserDeleted(duel.opponentId)) {
        Object.assign(duel, { status: 'expired', opponentId: null, opponentResult: null });
      }
    }
  }
}
