import { CHECK_IN_EFFECTS } from '@fettle/domain/planning';
import { CHECK_INS, type CheckIn } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTodayCheckIns } from '../../hooks/planning/useTodayCheckIns.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { Chip, type IconName, Row, SectionHeader } from '../ui/index.ts';

const TITLE = 'How are you today?';

const CHECK_IN_CHIPS: Record<CheckIn, { label: string; icon: IconName }> = {
  tired: { label: 'Tired', icon: 'battery-half-outline' },
  soreLegs: { label: 'Sore legs', icon: 'walk-outline' },
  cold: { label: 'I have a cold', icon: 'thermometer-outline' },
  atHome: { label: 'At home', icon: 'home-outline' },
};

export function CheckInPicker({ week }: { week: WeekPlan }): ReactNode {
  const { showToast } = useToasts();
  const [checkIns, setCheckIns] = useTodayCheckIns(week);

  async function toggleCheckIn(checkIn: CheckIn): Promise<void> {
    if (checkIns.includes(checkIn)) {
      await setCheckIns(checkIns.filter((other) => other !== checkIn));
      return;
    }
    await setCheckIns([...checkIns, checkIn]);
    showToast({ message: CHECK_IN_EFFECTS[checkIn] });
  }

  return (
    <>
      <SectionHeader title={TITLE} />
      <Row role="group" aria-label={TITLE} style={styles.grid}>
        {CHECK_INS.map((checkIn) => (
          <View key={checkIn} style={styles.cell}>
            <Chip
              {...CHECK_IN_CHIPS[checkIn]}
              isSelected={checkIns.includes(checkIn)}
              onPress={() => toggleCheckIn(checkIn)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
