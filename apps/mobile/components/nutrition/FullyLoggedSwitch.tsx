import type { LocalDate } from '@fettle/domain/common';
import { type FoodLog, isDayFullyLogged } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { ListCard, SwitchRow } from '../ui/index.ts';

interface FullyLoggedSwitchProps {
  date: LocalDate;
  logs: readonly FoodLog[];
}

export function FullyLoggedSwitch({ date, logs }: FullyLoggedSwitchProps): ReactNode {
  const { store } = useUserSession();
  const statements = useDatedRecords('diaryDays', { from: date, to: date });
  if (!statements || logs.length === 0) return null;
  return (
    <ListCard>
      <SwitchRow
        title="This is all I ate"
        description="Only complete days count in your weekly check-in."
        value={isDayFullyLogged(logs, statements[0])}
        onChange={(isFullyLogged) =>
          store.saveRecord('diaryDays', { id: date, date, isFullyLogged })
        }
      />
    </ListCard>
  );
}
