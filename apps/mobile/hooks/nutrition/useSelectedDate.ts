import type { LocalDate } from '@fettle/domain/common';
import { useState } from 'react';

/** The selection returns to `today` when the day changes, so no food is logged to a stale date. */
export function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}
