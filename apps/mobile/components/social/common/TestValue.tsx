import { formatTestNumber, getFitnessTest, type TestCode } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { Text } from '../../ui/index.ts';

/** A value with its shortest unit: `41 reps`, `−3.5 cm`. */
export function TestValue({ testCode, value }: { testCode: TestCode; value: number }): ReactNode {
  const { units } = useProfile();
  const test = getFitnessTest(testCode);
  const repetitionSymbol = value === 1 ? 'rep' : 'reps';
  const symbol = test.unit === 'reps' ? repetitionSymbol : test.displayUnits[units].symbol;
  return (
    <Text variant="heading" style={styles.value}>
      {formatTestNumber(testCode, value, units)}
      <Text variant="caption"> {symbol}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
