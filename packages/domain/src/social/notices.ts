import type { Instant } from '../common/index.ts';

export type GroupNoticeType = 'memberRemoved' | 'groupClosed' | 'entryRemoved';

/** Tells the member `userId` what the trainer `trainerId` did, until the member dismisses it. */
export interface GroupNotice {
  id: string;
  userId: string;
  trainerId: string;
  type: GroupNoticeType;
  /** The name of the challenge for `entryRemoved`, and otherwise of the group. */
  subjectName: string;
  createdAt: Instant;
}

export function describeGroupNotice({ type, subjectName }: GroupNotice): {
  title: string;
  message: string;
} {
  switch (type) {
    case 'memberRemoved':
      return {
        title: `You were removed from ${subjectName}`,
        message: 'Its trainer no longer sees your results. Your own history is unchanged.',
      };
    case 'groupClosed':
      return {
        title: `${subjectName} has closed`,
        message: 'Its challenges and rankings are gone. Your own history is unchanged.',
      };
    case 'entryRemoved':
      return {
        title: `An entry was removed from ${subjectName}`,
        message: 'Your trainer took it off the rankings. Ask them if you’re not sure why.',
      };
  }
}
