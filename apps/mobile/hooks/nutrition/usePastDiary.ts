import { addCalendarDays } from '@fettle/domain/common';
import type { Diary } from '@fettle/domain/nutrition';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useDatedRecords } from '../useRecords.ts';

/** Returns the `dayCount` days before today, or `undefined` while storage is read. */
export function usePastDiary(dayCount: number): Diary | undefined {
  const today = useToday();
  const range = { from: addCalendarDays(today, -dayCount), to: addCalendarDays(today, -1) };
  const logs = useDatedRecords('foodLogs', range);
  const diaryDays = useDatedRecords('diaryDays', range);
  return useMemo(() => logs && diaryDays && { logs, diaryDays }, [logs, diaryDays]);
}
