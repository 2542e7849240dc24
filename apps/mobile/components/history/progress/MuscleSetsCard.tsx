import { formatNumber, type NumberRange } from '@fettle/domain/common';
import { MUSCLE_LABELS } from '@fettle/domain/exercises';
import {
  countMuscleSets,
  getWeeklySetRange,
  type MuscleSets,
} from '@fettle/domain/training-progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme.ts';
import { Card, Column, Row, Text } from '../../ui/index.ts';

/** The axis ends this far beyond the top of the range, unless a count is higher. */
const AXIS_FACTOR = 1.2;

interface MuscleRowProps extends MuscleSets {
  range: NumberRange;
  axisMax: number;
}

function MuscleRow({ muscle, setCount, range, axisMax }: MuscleRowProps): ReactNode {
  function toPercent(count: number): `${number}%` {
    return `${(100 * count) / axisMax}%`;
  }

  const countText = formatNumber(setCount, 1);
  const backgroundColor = setCount < range.min ? colors.outline : colors.orange;
  return (
    <Row accessible role="img" aria-label={`${MUSCLE_LABELS[muscle]}: ${countText}`}>
      <Text
        variant="caption"
        color={colors.text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {MUSCLE_LABELS[muscle]}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.range,
            { left: toPercent(range.min), width: toPercent(range.max - range.min) },
          ]}
        />
        <View style={[styles.bar, { width: toPercent(setCount), backgroundColor }]} />
      </View>
      <Text
        variant="smallLabel"
        align="right"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {countText}
      </Text>
    </Row>
  );
}

export function MuscleSetsCard(): ReactNode {
  const { history, catalog, today, member } = useLoadContext();
  const muscleSets = countMuscleSets(history, catalog, today);
  const range = getWeeklySetRange(member.goalPath);
  const axisMax = Math.max(AXIS_FACTOR * range.max, ...muscleSets.map(({ setCount }) => setCount));
  return (
    <Card gap={spacing.sm}>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="overline">Sets in the last 7 days</Text>
        <Text variant="caption">
          Aim for {range.min}–{range.max}
        </Text>
      </Row>
      <Column>
        {muscleSets.map((item) => (
          <MuscleRow key={item.muscle} {...item} range={range} axisMax={axisMax} />
        ))}
      </Column>
      <Text variant="caption">A muscle that only helps gets half a set.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
  name: { width: 96 },
  count: { width: 40 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: 26 },
  range: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.fill },
  bar: { height: 8, borderRadius: radii.round },
});
