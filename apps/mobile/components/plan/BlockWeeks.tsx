import { BLOCK_WEEK_COUNT } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme.ts';
import { Row } from '../ui/index.ts';

const WEEK_NUMBERS = Array.from({ length: BLOCK_WEEK_COUNT }, (_, index) => index + 1);

/** One bar for each week of a block. It is decorative, so the week must also appear as text. */
export function BlockWeeks({ currentWeekNumber }: { currentWeekNumber: number }): ReactNode {
  return (
    <Row aria-hidden gap={6} align="flex-end">
      {WEEK_NUMBERS.map((weekNumber) => (
        <View
          key={weekNumber}
          style={[
            styles.week,
            weekNumber === BLOCK_WEEK_COUNT && styles.easierWeek,
            weekNumber < currentWeekNumber && styles.doneWeek,
            weekNumber === currentWeekNumber && styles.currentWeek,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, height: 44, borderRadius: radii.sm, backgroundColor: colors.border },
  easierWeek: { height: 24, backgroundColor: applyOpacity(colors.blue, 0.4) },
  doneWeek: { backgroundColor: colors.green },
  currentWeek: { backgroundColor: colors.text },
});
