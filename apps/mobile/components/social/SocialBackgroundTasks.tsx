export function SocialBackgroundTasks(): null {
  return null;
}
