import { useDeletedPeoplePurge } from '../../hooks/social/useDeletedPeoplePurge.ts';
import { useDuelReminders } from '../../hooks/social/useDuelReminders.ts';
import { useResultSender } from '../../hooks/social/useResultSender.ts';

export function SocialBackgroundTasks(): null {
  useResultSender();
  useDuelReminders();
  useDeletedPeoplePurge();
  return null;
}
