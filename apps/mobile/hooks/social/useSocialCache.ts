import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createSocialCache, type SocialCache } from '../../api/social-cache.ts';

export function useSocialCache(): SocialCache {
  const queryClient = useQueryClient();
  return useMemo(() => createSocialCache(queryClient), [queryClient]);
}
