import { useMemo } from 'react';
import { SocialClient } from '../../api/social-client.ts';
import { useUserSession } from '../../providers/auth-context.ts';

export function useSocialClient(): SocialClient {
  const { api } = useUserSession();
  return useMemo(() => new SocialClient(api), [api]);
}
