import { buildWeekSchedule } from '@fettle/domain/planning';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { usePlanUpdates } from '../../hooks/planning/usePlanUpdates.ts';
import { useWeekPlan, type WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useSessionInProgress } from '../../hooks/workout/useSessionInProgress.ts';
import { AiHelpDialog } from '../ai/AiHelpDialog.tsx';
import { Button, LoadingState, Row } from '../ui/index.ts';
import { ResumeCard } from '../workout/ResumeCard.tsx';
import { BlockLink } from './BlockLink.tsx';
import { CalibrationPrompt } from './CalibrationPrompt.tsx';
import { CheckInPicker } from './CheckInPicker.tsx';
import { OtherDayCard } from './OtherDayCard.tsx';
import { PlanAdviceBanner } from './PlanAdviceBanner.tsx';
import { PlanSummary } from './PlanSummary.tsx';
import { TodayCard } from './TodayCard.tsx';
import { WeekStrip } from './WeekStrip.tsx';

const LINK_BUTTON_PROPS = { variant: 'outlined', size: 'medium', flex: 1 } as const;

function WeekContent({ week }: { week: WeekPlan }): ReactNode {
  const planUpdates = usePlanUpdates(week);
  const sessionInProgress = useSessionInProgress();
  const [selectedDate, setSelectedDate] = useState(week.today);
  const { days, movableWorkout } = buildWeekSchedule(week.plan, week.sessions, week.today);
  const day = days.find(({ date }) => date === selectedDate);
  if (!day)
    throw new RangeError(
      `selectedDate must be in week ${week.plan.weekStart}, got ${selectedDate}`,
    );
  const isToday = selectedDate === week.today;

  return (
    <>
      <BlockLink plan={week.plan} />
      <WeekStrip
        days={days}
        today={week.today}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <PlanAdviceBanner />
      {!isToday && <OtherDayCard key={day.date} week={week} day={day} />}
      {isToday && sessionInProgress && <ResumeCard session={sessionInProgress} />}
      {isToday && !sessionInProgress && (
        <TodayCard week={week} day={day} movableWorkout={movableWorkout} />
      )}
      <Row align="stretch">
        <Button
          {...LINK_BUTTON_PROPS}
          label="Plan settings"
          icon="options-outline"
          onPress={() => router.navigate('/plan-settings')}
        />
        <Button
          {...LINK_BUTTON_PROPS}
          label="History"
          icon="time-outline"
          onPress={() => router.navigate('/history')}
        />
      </Row>
      <CalibrationPrompt week={week} />
      {isToday && !sessionInProgress && <CheckInPicker week={week} />}
      <PlanSummary week={week} updates={planUpdates} />
      <AiHelpDialog dialog={planUpdates.aiDialog} />
    </>
  );
}

/** The content of the Workout tab. A change of date moves the selection to the new day. */
export function WeekOverview(): ReactNode {
  const week = useWeekPlan();
  if (!week) return <LoadingState label="Loading your week" />;
  return <WeekContent key={week.today} week={week} />;
}
