import {
  computeWeeklyChangeKg,
  computeWeightTrend,
  formatBodyWeight,
  isLossTooFast,
  listWeighIns,
  type WeighIn,
} from '@fettle/domain/body-weight';
import { addCalendarDays, formatRelativeDate } from '@fettle/domain/common';
import { type ReactNode, useMemo, useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useLatestRecords } from '../../hooks/useRecords.ts';
import {
  Button,
  DetailScreen,
  ListCard,
  ListRow,
  Notice,
  SegmentedControl,
  Text,
} from '../ui/index.ts';
import { CheckInCard } from './CheckInCard.tsx';
import { WeighInSheet } from './WeighInSheet.tsx';
import { WeightTrendCard } from './WeightTrendCard.tsx';

const DEFAULT_PERIOD_DAYS = 56;
const PERIOD_OPTIONS = [
  { value: DEFAULT_PERIOD_DAYS, label: '8 weeks' },
  { value: 183, label: '6 months' },
  { value: 100 * 365, label: 'All' },
];
/** A weight that is this much older than a point has no visible effect on its trend. */
const TREND_WARM_UP_DAYS = 60;
const PAGE_ROW_COUNT = 14;

export function WeightScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const [periodDays, setPeriodDays] = useState(DEFAULT_PERIOD_DAYS);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [sheet, setSheet] = useState<{ editedWeighIn?: WeighIn } | null>(null);
  const firstDate = addCalendarDays(today, -periodDays);
  const warmUpDate = addCalendarDays(firstDate, -TREND_WARM_UP_DAYS);
  const { records, hasOlderRecords } = useLatestRecords(
    'bodyWeights',
    (weights) => weights.length > rowCount && weights.some(({ date }) => date <= warmUpDate),
  );
  const points = useMemo(() => computeWeightTrend(listWeighIns(records)), [records]);
  const weeklyChangeKg = computeWeeklyChangeKg(points, today);

  function renderRow(weighIn: WeighIn): ReactNode {
    return (
      <ListRow
        key={weighIn.date}
        title={formatRelativeDate(weighIn.date, today)}
        trailing={<Text variant="label">{formatBodyWeight(weighIn.weightKg, profile)}</Text>}
        onPress={() => setSheet({ editedWeighIn: weighIn })}
      />
    );
  }

  return (
    <DetailScreen
      title="Weight"
      footer={<Button label="Log weight" icon="add" onPress={() => setSheet({})} />}
    >
      <WeightTrendCard
        points={points.filter(({ date }) => date >= firstDate)}
        weeklyChangeKg={weeklyChangeKg}
      >
        {points.length > 1 && (
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={periodDays}
            onChange={setPeriodDays}
          />
        )}
      </WeightTrendCard>
      {isLossTooFast(weeklyChangeKg) && (
        <Notice
          tone="warning"
          title="You’re losing weight very fast"
          message="Keeping up this pace is linked with gallstones and muscle loss. It’s worth talking to your doctor."
        />
      )}
      <CheckInCard />
      {points.length > 0 && <ListCard>{points.slice(-rowCount).reverse().map(renderRow)}</ListCard>}
      {(hasOlderRecords || points.length > rowCount) && (
        <Button
          label="Show earlier weights"
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      {sheet && (
        <WeighInSheet {...sheet} canRemove={points.length > 1} onClose={() => setSheet(null)} />
      )}
    </DetailScreen>
  );
}
