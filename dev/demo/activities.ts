import { addCalendarDays, getWeekStart } from '@fettle/domain/common';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

/** Builds a walk or a ride for each Monday. */
export function buildActivityHistory({ today, weekCount }: DemoMember): Change[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const date = addCalendarDays(getWeekStart(today), -7 * index);
    return createUpsert('activities', {
      id: crypto.randomUUID(),
      updatedAt: new Date(`${date}T00:00`).toISOString(),
      date,
      type: index % 2 === 0 ? 'walk' : 'ride',
      durationMin: 35 + 5 * (index % 4),
    });
  });
}
