import { CHECK_INS, type CheckIn } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type IconName, Row, SectionHeader } from '../ui/index.ts';

const TITLE = 'How are you today?';

const CHECK_IN_CHIPS: Record<CheckIn, { label: string; icon: IconName }> = {
  tired: { label: 'Tired', icon: 'battery-half-outline' },
  soreLegs: { label: 'Sore legs', icon: 'walk-outline' },
  cold: { label: 'I have a cold', icon: 'thermometer-outline' },
  atHome: { label: 'At home', icon: 'home-outline' },
};

interface CheckInChipsProps {
  checkIns: readonly CheckIn[];
  onToggle: (checkIn: CheckIn) => unknown;
}

export function CheckInChips({ checkIns, onToggle }: CheckInChipsProps): ReactNode {
  return (
    <>
      <SectionHeader title={TITLE} />
      <Row role="group" aria-label={TITLE} style={styles.grid}>
        {CHECK_INS.map((checkIn) => (
          <View key={checkIn} style={styles.cell}>
            <Chip
              {...CHECK_IN_CHIPS[checkIn]}
              isSelected={checkIns.includes(checkIn)}
              onPress={() => onToggle(checkIn)}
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
