/** Returns `apiUrl` without a trailing slash. Throws if it is unset, or not HTTPS in a release. */
export function validateApiUrl(
  apiUrl: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Put it in apps/mobile/.env');
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, got ${apiUrl}`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
