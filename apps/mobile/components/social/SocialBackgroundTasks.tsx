import { useDuelReminders } from '../../hooks/social/useDuelReminders.ts';
import { useResultSender } from '../../hooks/social/useResultSender.ts';

export function SocialBackgroundTasks(): null {
  useResultSender();
  useDuelReminders();
  return null;
}
