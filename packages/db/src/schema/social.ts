import type { TestCode, TestVariant } from '@fettle/domain/assessment';
import type {
  CompetitionResult,
  DuelSide,
  DuelStatus,
  GroupNoticeType,
} from '@fettle/domain/social';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { assessmentResults } from './assessment.ts';
import { userIdColumns, users } from './auth.ts';
import { instant } from './columns.ts';

const competitionTestColumns = {
  testCode: text().$type<TestCode>().notNull(),
  variant: text().$type<TestVariant>(),
};

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    inviteCode: text().notNull().unique('groups_invite_code_unique'),
  },
  (table) => [index('groups_owner_index').on(table.ownerId)],
);

const groupIdColumns = {
  groupId: uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' }),
};

export const groupMembers = pgTable(
  'group_members',
  { ...groupIdColumns, ...userIdColumns, joinedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_members_user_index').on(table.userId),
  ],
);

export const groupRemovals = pgTable(
  'group_removals',
  { ...groupIdColumns, ...userIdColumns, removedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index('group_removals_user_index').on(table.userId),
  ],
);

/** A notice outlives its group. It is erased with the trainer, who wrote its `subjectName`. */
export const groupNotices = pgTable(
  'group_notices',
  {
    id: uuid().notNull(),
    ...userIdColumns,
    trainerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<GroupNoticeType>().notNull(),
    subjectName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('group_notices_trainer_index').on(table.trainerId),
  ],
);

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    ...groupIdColumns,
    name: text().notNull(),
    ...competitionTestColumns,
    startAt: instant().notNull(),
    endAt: instant().notNull(),
  },
  (table) => [index('challenges_group_index').on(table.groupId, table.endAt)],
);

/** An entry is deleted with its challenge and with its author's membership. */
export const challengeEntries = pgTable(
  'challenge_entries',
  {
    id: uuid().notNull(),
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    groupId: uuid().notNull(),
    userId: uuid().notNull(),
    value: doublePrecision().notNull(),
    cameraVerified: boolean().notNull(),
    shared: boolean().notNull(),
    submittedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId, table.id] }),
    index('challenge_entries_member_index').on(table.userId, table.groupId),
    foreignKey({
      name: 'challenge_entries_member_fk',
      columns: [table.groupId, table.userId],
      foreignColumns: [groupMembers.groupId, groupMembers.userId],
    }).onDelete('cascade'),
  ],
);

/** A share is deleted with its result and with its author's membership. */
export const resultShares = pgTable(
  'result_shares',
  { groupId: uuid().notNull(), userId: uuid().notNull(), resultId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId, table.resultId] }),
    index('result_shares_result_index').on(table.userId, table.resultId),
    foreignKey({
      name: 'result_shares_member_fk',
      columns: [table.groupId, table.userId],
      foreignColumns: [groupMembers.groupId, groupMembers.userId],
    }).onDelete('cascade'),
    foreignKey({
      name: 'result_shares_result_fk',
      columns: [table.userId, table.resultId],
      foreignColumns: [assessmentResults.userId, assessmentResults.id],
    }).onDelete('cascade'),
  ],
);

export const friendCodes = pgTable(
  'friend_codes',
  { ...userIdColumns, code: text().notNull().unique() },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** A friendship has one row in each direction. */
export const friendships = pgTable(
  'friendships',
  {
    ...userIdColumns,
    friendId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.friendId] }),
    index('friendships_friend_index').on(table.friendId),
  ],
);

export const blockedUsers = pgTable(
  'blocked_users',
  {
    ...userIdColumns,
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocked_users_blocked_index').on(table.blockedId),
  ],
);

export const duels = pgTable(
  'duels',
  {
    id: uuid().primaryKey(),
    ...competitionTestColumns,
    status: text().$type<DuelStatus>().notNull(),
    challengerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    opponentId: uuid().references(() => users.id, { onDelete: 'set null' }),
    challengerResult: jsonb().$type<CompetitionResult>(),
    opponentResult: jsonb().$type<CompetitionResult>(),
    cancelledBy: text().$type<DuelSide>(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('duels_challenger_index').on(table.challengerId),
    index('duels_opponent_index').on(table.opponentId),
    index('duels_expiry_index').on(table.status, table.expiresAt),
  ],
);
