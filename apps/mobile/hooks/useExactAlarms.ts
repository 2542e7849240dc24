import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../providers/services-context.ts';

interface ExactAlarms {
  /** From Android 14 this is the default, and a notification can then be minutes late. */
  isDenied: boolean;
  requestPermission: () => Promise<void>;
}

export function useExactAlarms(): ExactAlarms {
  const { notifications } = useServices();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['exactAlarmPermission'],
    queryFn: () => notifications.hasExactAlarmPermission(),
    networkMode: 'always',
    gcTime: 0,
  });
  const requestPermission = useCallback(async () => {
    await notifications.requestExactAlarmPermission();
    await refetch();
  }, [notifications, refetch]);
  return { isDenied: isGranted === false, requestPermission };
}
