import type { Instant } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import type {
  Challenge,
  ChallengeEntry,
  ChallengeEntryKey,
  ChallengeView,
  Duel,
  DuelWithNames,
  Friend,
  Group,
  GroupMember,
  GroupMembership,
  GroupNotice,
  GroupRemoval,
  GroupSummary,
  Person,
  RankingCriteria,
  RankingRow,
  ResultShare,
  RowRange,
  SharedResult,
  SharedResultFilter,
} from '@fettle/domain/social';

export type SocialProfile = Person & Pick<Profile, 'role'>;

export interface GroupStore {
  findGroup: (groupId: string) => Promise<Group | undefined>;
  findGroupByInviteCode: (inviteCode: string) => Promise<Group | undefined>;
  /** The groups of which `userId` is a member, by name. */
  listGroups: (userId: string) => Promise<GroupSummary[]>;
  saveGroup: (group: Group) => Promise<void>;
  deleteGroup: (groupId: string) => Promise<void>;
  isMember: (groupId: string, userId: string) => Promise<boolean>;
  countMembers: (groupId: string) => Promise<number>;
  /** The members whose name contains `search`, ignoring case and accents, by name. */
  listMembers: (groupId: string, search: string, range: RowRange) => Promise<GroupMember[]>;
  insertMembership: (membership: GroupMembership) => Promise<void>;
  /** Also deletes the member's entries and shares in the group. */
  deleteMembership: (groupId: string, userId: string) => Promise<void>;
  listRemovals: (userId: string) => Promise<GroupRemoval[]>;
  insertRemoval: (removal: GroupRemoval) => Promise<void>;
  deleteRemovals: (groupId: string) => Promise<void>;
}

export interface NoticeStore {
  /** Newest first. */
  listNotices: (userId: string) => Promise<GroupNotice[]>;
  insertNotice: (notice: GroupNotice) => Promise<void>;
  /** Inserts `notice` for each member of `groupId` except `notice.trainerId`. */
  broadcastNotice: (groupId: string, notice: Omit<GroupNotice, 'userId'>) => Promise<void>;
  deleteNotice: (userId: string, noticeId: string) => Promise<void>;
}

export interface RankingQuery extends Required<RankingCriteria>, RowRange {
  challengeId: string;
  viewerId: string;
}

export interface Ranking {
  rows: RankingRow[];
  rowCount: number;
  ownRow: RankingRow | null;
}

export interface ChallengeStore {
  findChallenge: (challengeId: string) => Promise<ChallengeView | undefined>;
  /** By descending `endAt`. */
  listGroupChallenges: (groupId: string, range: RowRange) => Promise<ChallengeView[]>;
  /** The challenges in the groups of `userId` that end after `time`, by ascending `endAt`. */
  listChallengesEndingAfter: (userId: string, time: Instant) => Promise<ChallengeView[]>;
  insertChallenge: (challenge: Challenge) => Promise<void>;
  deleteChallenge: (challengeId: string) => Promise<void>;
  /** Newest first. Without `challengeId`, the entries in all challenges. */
  listEntries: (userId: string, challengeId?: string) => Promise<ChallengeEntry[]>;
  saveEntry: (entry: ChallengeEntry) => Promise<void>;
  deleteEntry: (key: ChallengeEntryKey) => Promise<void>;
  /** A range of the rows that `rankChallengeEntries` defines. */
  getRanking: (query: RankingQuery) => Promise<Ranking>;
}

export interface ResultShareStore {
  hasResult: (userId: string, resultId: string) => Promise<boolean>;
  /** Without `resultId`, the shares of all results. */
  listShares: (userId: string, resultId?: string) => Promise<ResultShare[]>;
  /** Newest first. */
  listSharedResults: (filter: SharedResultFilter, range: RowRange) => Promise<SharedResult[]>;
  /** The members who share a result with `groupId`. `search` is as in `listMembers`. */
  listSharingMembers: (groupId: string, search: string, range: RowRange) => Promise<Person[]>;
  /** The newest shared result for each of `userIds`, test and variant. Newest first. */
  listLatestResults: (groupId: string, userIds: string[]) => Promise<SharedResult[]>;
  saveShare: (share: ResultShare) => Promise<void>;
  deleteShare: (share: ResultShare) => Promise<void>;
}

export interface FriendStore {
  findFriendCode: (userId: string) => Promise<string | undefined>;
  findUserIdByFriendCode: (code: string) => Promise<string | undefined>;
  saveFriendCode: (userId: string, code: string) => Promise<void>;
  /** Whether `friendId` was added by code or is another member of a group of `userId`. */
  isFriend: (userId: string, friendId: string) => Promise<boolean>;
  /**
   * Friends added by code come first, and a block by either person excludes a friend. `search` is
   * as in `listMembers`.
   */
  listFriends: (userId: string, search: string, range: RowRange) => Promise<Friend[]>;
  listAddedFriends: (userId: string) => Promise<Person[]>;
  insertFriendship: (userId: string, friendId: string) => Promise<void>;
  deleteFriendship: (userId: string, friendId: string) => Promise<void>;
}

export interface BlockStore {
  /** By name. */
  listBlockedPeople: (userId: string) => Promise<Person[]>;
  hasBlock: (userId: string, blockedId: string) => Promise<boolean>;
  insertBlock: (userId: string, blockedId: string) => Promise<void>;
  deleteBlock: (userId: string, blockedId: string) => Promise<void>;
}

export interface DuelStore {
  findDuel: (duelId: string) => Promise<DuelWithNames | undefined>;
  /** The duels that are open at `currentTime`, then the others. Each part is newest first. */
  listDuels: (userId: string, currentTime: Instant, range: RowRange) => Promise<DuelWithNames[]>;
  saveDuel: (duel: Duel) => Promise<void>;
}

/** The persistence of the social routes. It applies no authorization rule. */
export interface SocialStore
  extends
    GroupStore,
    NoticeStore,
    ChallengeStore,
    ResultShareStore,
    FriendStore,
    BlockStore,
    DuelStore {
  /** `undefined` before the profile is synced and after the account is deleted. */
  findProfile: (userId: string) => Promise<SocialProfile | undefined>;
  /** Those of `userIds` whose account exists and is not deleted. */
  listActiveUserIds: (userIds: string[]) => Promise<string[]>;
  /** Transactions that have one of `lockIds` in common run one after the other. */
  runTransaction: <Result>(
    lockIds: string[],
    operation: (store: SocialStore) => Promise<Result>,
  ) => Promise<Result>;
}
