import type { GroupNotice, GroupNoticeType } from '@fettle/domain/social';
import type { RequestScope } from './scope.ts';

/** Builds the notice of an action by the caller, without its recipient. */
export function buildNotice(
  { userId, currentTime }: RequestScope,
  type: GroupNoticeType,
  subjectName: string,
): Omit<GroupNotice, 'userId'> {
  return { id: crypto.randomUUID(), trainerId: userId, type, subjectName, createdAt: currentTime };
}
