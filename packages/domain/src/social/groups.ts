import { z } from 'zod';
import { buildTextSchema, idSchema, type Instant } from '../common/index.ts';
import type { Person } from './people.ts';

/** Counts the groups that a user owns and those that they have joined. */
export const MAX_GROUP_COUNT = 20;
export const MAX_GROUP_MEMBER_COUNT = 10_000;

export const groupNameSchema = buildTextSchema(40, 'Give your group a name');

/** The phone generates `id`, which distinguishes a repeated request from a repeated name. */
export const groupRequestSchema = z.object({ id: idSchema.optional(), name: groupNameSchema });
export type GroupRequest = z.infer<typeof groupRequestSchema>;

export interface Group {
  id: string;
  name: string;
  /** The owner is also a member. */
  ownerId: string;
  inviteCode: string;
}

export interface GroupSummary extends Group {
  ownerName: string;
  memberCount: number;
}

/** A group as one of its members reads it. */
export interface GroupView extends Omit<GroupSummary, 'inviteCode'> {
  isOwner: boolean;
  /** `null` unless `isOwner`. */
  inviteCode: string | null;
}

export interface GroupMembership {
  groupId: string;
  userId: string;
  joinedAt: Instant;
}

/** Prevents a removed member from joining again. Renewing the invite code deletes it. */
export interface GroupRemoval {
  groupId: string;
  userId: string;
  removedAt: Instant;
}

export interface GroupMember extends Person {
  joinedAt: Instant;
}

export function toGroupView(group: GroupSummary, viewerId: string): GroupView {
  const isOwner = group.ownerId === viewerId;
  return { ...group, isOwner, inviteCode: isOwner ? group.inviteCode : null };
}
