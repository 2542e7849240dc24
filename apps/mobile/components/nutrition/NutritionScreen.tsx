import { addCalendarDays, getWeekStart } from '@fettle/domain/common';
import {
  type FoodLog,
  getLastMealPlanDate,
  getNutritionGoalLabel,
  sumNutrients,
} from '@fettle/domain/nutrition';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDayMealPlan, useTodayPlanSnapshot } from '../../hooks/nutrition/useMealPlan.ts';
import { useSelectedDate } from '../../hooks/nutrition/useSelectedDate.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { TabScreen } from '../shell/TabScreen.tsx';
import { Button, Card, Divider, LoadingState } from '../ui/index.ts';
import { DateStepper } from './DateStepper.tsx';
import { DayMeals } from './DayMeals.tsx';
import { DayTotals } from './DayTotals.tsx';
import { EditFoodSheet } from './FoodEntrySheet.tsx';
import { FullyLoggedSwitch } from './FullyLoggedSwitch.tsx';
import { LowIntakeNotice } from './LowIntakeNotice.tsx';
import { NutritionAdviceBanner } from './NutritionAdviceBanner.tsx';
import { PlanLinks } from './PlanLinks.tsx';
import { WeekTrend } from './WeekTrend.tsx';

export function NutritionScreen(): ReactNode {
  useTodayPlanSnapshot();
  const goalLabel = getNutritionGoalLabel(useProfile());
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const [editedLog, setEditedLog] = useState<FoodLog | null>(null);
  const plan = useDayMealPlan(date);
  const weekStart = getWeekStart(date);
  const weekLogs = useDatedRecords('foodLogs', {
    from: weekStart,
    to: addCalendarDays(weekStart, 6),
  });
  const dayLogs = weekLogs?.filter((log) => log.date === date);

  const footer =
    date > today ? (
      <Button label="Back to today" size="medium" onPress={() => selectDate(today)} />
    ) : (
      <Button
        label="Add food"
        icon="add"
        size="medium"
        onPress={() => router.navigate(date === today ? '/food/add' : `/food/add?date=${date}`)}
      />
    );
  return (
    <TabScreen overline={`${goalLabel} plan`} title="Nutrition" footer={footer}>
      <NutritionAdviceBanner />
      <LowIntakeNotice />
      <Card gap={0} style={styles.dayCard}>
        <DateStepper date={date} maxDate={getLastMealPlanDate(today)} onChange={selectDate} />
        <Divider />
        {plan && dayLogs ? (
          <DayTotals plan={plan} eaten={sumNutrients(dayLogs)} />
        ) : (
          <LoadingState />
        )}
      </Card>
      {plan && dayLogs && <DayMeals plan={plan} logs={dayLogs} onEditLog={setEditedLog} />}
      {dayLogs && date < today && <FullyLoggedSwitch date={date} logs={dayLogs} />}
      <PlanLinks />
      {plan && weekLogs && weekStart <= today && (
        <WeekTrend plan={plan} logs={weekLogs} today={today} />
      )}
      {editedLog && <EditFoodSheet log={editedLog} onClose={() => setEditedLog(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  dayCard: { padding: 0 },
});
