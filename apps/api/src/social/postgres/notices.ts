import { groupNotices } from '@fettle/db';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { NoticeStore } from '../operations/store.ts';
import type { Executor } from './fragments.ts';

export function createNoticeStore(executor: Executor): NoticeStore {
  return {
    listNotices: (userId) =>
      executor
        .select()
        .from(groupNotices)
        .where(eq(groupNotices.userId, userId))
        .orderBy(desc(groupNotices.createdAt)),

    async insertNotice(notice) {
      await executor.insert(groupNotices).values(notice);
    },

    async broadcastNotice(groupId, { id, trainerId, type, subjectName, createdAt }) {
      await executor.execute(sql`
        insert into group_notices (id, user_id, trainer_id, type, subject_name, created_at)
        select ${id}, user_id, ${trainerId}, ${type}, ${subjectName}, ${createdAt}
        from group_members where group_id = ${groupId} and user_id <> ${trainerId}`);
    },

    async deleteNotice(userId, noticeId) {
      await executor
        .delete(groupNotices)
        .where(and(eq(groupNotices.userId, userId), eq(groupNotices.id, noticeId)));
    },
  };
}
