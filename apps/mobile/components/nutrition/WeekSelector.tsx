import { addCalendarDays, getWeekStart, type LocalDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { buildOptions, SegmentedControl } from '../ui/index.ts';

const WEEK_LABELS = { current: 'This week', next: 'Next week' };
const WEEK_OPTIONS = buildOptions(WEEK_LABELS);

export type PlanWeek = keyof typeof WEEK_LABELS;

export function getPlanWeekStart(week: PlanWeek, today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), week === 'next' ? 7 : 0);
}

interface WeekSelectorProps {
  value: PlanWeek;
  onChange: (week: PlanWeek) => void;
}

export function WeekSelector(props: WeekSelectorProps): ReactNode {
  return <SegmentedControl label="Week" options={WEEK_OPTIONS} {...props} />;
}
