import {
  appendCurrentWellnessAge,
  listDailyWellnessAges,
  listWellnessAges,
} from '@fettle/domain/assessment';
import { type ReactNode, useMemo } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { Card } from '../../ui/index.ts';
import { HistoryChart } from '../HistoryChart.tsx';

export function WellnessHistoryCard({ wellnessAge }: { wellnessAge: number }): ReactNode {
  const today = useToday();
  const userId = useUserSession().account.id;
  const results = useRecords('assessmentResults');
  const history = useMemo(
    () => listDailyWellnessAges(listWellnessAges(userId, results)),
    [userId, results],
  );
  return (
    <Card>
      <HistoryChart
        title="Wellness age over time"
        history={appendCurrentWellnessAge(history, wellnessAge, today)}
      />
    </Card>
  );
}
