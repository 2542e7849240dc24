import { useQuery, useQueryClient } from '@tanstack/react-query';
import { purgeDeletedPeople } from '../../api/deleted-people.ts';
import { useSocialClient } from './useSocialClient.ts';

/** As a query, the purge runs after the cache is restored, on reconnect and on foreground. */
export function useDeletedPeoplePurge(): void {
  const queryClient = useQueryClient();
  const client = useSocialClient();
  useQuery({
    queryKey: ['deleted-people'],
    queryFn: () => purgeDeletedPeople(queryClient, client),
    gcTime: 0,
  });
}
