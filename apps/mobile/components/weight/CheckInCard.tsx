import {
  CHECK_IN_INTERVAL_DAYS,
  type DataCoverage,
  describeExpenditure,
  type ExpenditureEstimate,
  type TargetOffer,
} from '@fettle/domain/body-weight';
import {
  addCalendarDays,
  formatDate,
  formatNumber,
  preventUnitBreaks,
} from '@fettle/domain/common';
import { computeTargetsOnDate, findLatestCheckIn } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useTargetContext } from '../../hooks/nutrition/useMealPlan.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useWeeklyCheckIn, type WeeklyCheckIn } from '../../hooks/weight/useWeeklyCheckIn.ts';
import { colors, spacing } from '../../theme.ts';
import { formatKcal } from '../nutrition/display.ts';
import { Button, Card, Column, ProgressBar, Row, Text } from '../ui/index.ts';

function CheckInSummary({
  headline,
  children,
}: {
  headline: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={spacing.xs}>
      <Text variant="overline">Weekly check-in</Text>
      <Text variant="headline">{headline}</Text>
      <Text color={colors.mutedText}>{children}</Text>
    </Column>
  );
}

function CoverageBar({
  label,
  count,
  requiredCount,
}: DataCoverage['weighIns'] & { label: string }): ReactNode {
  return (
    <Column accessible gap={spacing.xs}>
      <Row justify="space-between">
        <Text variant="smallLabel">{label}</Text>
        <Text variant="caption">
          {Math.min(count, requiredCount)} of {requiredCount}
        </Text>
      </Row>
      <ProgressBar fraction={count / requiredCount} color={colors.teal} />
    </Column>
  );
}

function PendingCheckIn({ coverage }: { coverage: DataCoverage }): ReactNode {
  return (
    <Card>
      <CheckInSummary headline="Getting to know you">
        After three weeks of meals and weights, we can tell what you really burn and fine-tune your
        target.
      </CheckInSummary>
      <CoverageBar label="Fully logged days" {...coverage.loggedDays} />
      <CoverageBar label="Weigh-ins" {...coverage.weighIns} />
    </Card>
  );
}

function DueCheckIn({
  offer,
  onChoose,
}: {
  offer: TargetOffer;
  onChoose: WeeklyCheckIn['chooseTarget'];
}): ReactNode {
  const { currentKcal, offeredKcal } = offer;
  const reason = preventUnitBreaks(offer.reason);
  if (offeredKcal === currentKcal) {
    return (
      <Card>
        <CheckInSummary headline={`Stay at ${formatKcal(currentKcal)}`}>{reason}</CheckInSummary>
      </Card>
    );
  }
  const headline = (
    <>
      <Text variant="headline" color={colors.mutedText}>{`${formatNumber(currentKcal)} → `}</Text>
      {formatKcal(offeredKcal)}
    </>
  );
  return (
    <Card>
      <CheckInSummary headline={headline}>{reason}</CheckInSummary>
      <Row>
        <Button
          label={`Keep ${formatNumber(currentKcal)}`}
          variant="outlined"
          size="small"
          flex={1}
          onPress={() => onChoose(currentKcal)}
        />
        <Button
          label={`Use ${formatNumber(offeredKcal)}`}
          variant="secondary"
          size="small"
          flex={1}
          onPress={() => onChoose(offeredKcal)}
        />
      </Row>
    </Card>
  );
}

function AnsweredCheckIn({ estimate }: { estimate: ExpenditureEstimate }): ReactNode {
  const today = useToday();
  const context = useTargetContext();
  const answeredOn = findLatestCheckIn(today, context)?.date ?? today;
  const nextDate = addCalendarDays(answeredOn, CHECK_IN_INTERVAL_DAYS);
  const { targets } = computeTargetsOnDate(today, context);
  return (
    <Card>
      <CheckInSummary headline={`${formatKcal(targets.kcal)} this week`}>
        {preventUnitBreaks(describeExpenditure(estimate))} Your next check-in is on{' '}
        {formatDate(nextDate, 'EEEE d MMMM')}.
      </CheckInSummary>
    </Card>
  );
}

export function CheckInCard(): ReactNode {
  const checkIn = useWeeklyCheckIn();
  if (!checkIn) return null;
  const { coverage, estimate, offer, chooseTarget } = checkIn;
  if (!estimate) return <PendingCheckIn coverage={coverage} />;
  return offer ? (
    <DueCheckIn offer={offer} onChoose={chooseTarget} />
  ) : (
    <AnsweredCheckIn estimate={estimate} />
  );
}
