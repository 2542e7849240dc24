import { sortByKey, type UnitSystem } from '@fettle/domain/common';
import { FREE_WEIGHT_KG_RANGE, MAX_LISTED_WEIGHT_COUNT } from '@fettle/domain/profile';
import { formatLoad, formatLoadValue, isSameLoad } from '@fettle/domain/training-records';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, COMPACT_FONT_SCALE, radii } from '../../theme.ts';
import { Icon, Row, Text, Touchable } from '../ui/index.ts';
import { LoadsSheet } from './LoadsSheet.tsx';

interface WeightGridProps {
  /** `dumbbell` or `kettlebell`. */
  name: string;
  units: UnitSystem;
  suggestedKgs: readonly number[];
  selectedKgs: readonly number[];
  onChange: (selectedKgs: number[]) => void;
}

/** A checklist of common weights, to which the member can add others. */
export function WeightGrid({
  name,
  units,
  suggestedKgs,
  selectedKgs,
  onChange,
}: WeightGridProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const optionKgs = sortByKey(
    [...selectedKgs, ...suggestedKgs.filter((kg) => !isSelected(kg))],
    (kg) => kg,
  );

  function isSelected(loadKg: number): boolean {
    return selectedKgs.some((kg) => isSameLoad(kg, loadKg));
  }

  function setSelected(loadKg: number, shouldSelect: boolean): void {
    const otherKgs = selectedKgs.filter((kg) => !isSameLoad(kg, loadKg));
    onChange(shouldSelect ? sortByKey([...otherKgs, loadKg], (kg) => kg) : otherKgs);
  }

  return (
    <Row gap={0} style={styles.grid}>
      {optionKgs.map((kg) => (
        <View key={kg} style={styles.cell}>
          <Touchable
            role="checkbox"
            aria-label={`${formatLoad(kg, units)} ${name}`}
            aria-checked={isSelected(kg)}
            onPress={() => setSelected(kg, !isSelected(kg))}
            style={[styles.key, isSelected(kg) && styles.selectedKey]}
          >
            <Text
              variant="label"
              color={isSelected(kg) ? colors.text : colors.mutedText}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatLoadValue(kg, units)}
            </Text>
          </Touchable>
        </View>
      ))}
      {optionKgs.length < MAX_LISTED_WEIGHT_COUNT && (
        <View style={styles.cell}>
          <Touchable
            aria-label={`Add a ${name}`}
            onPress={() => setIsAdding(true)}
            style={styles.key}
          >
            <Icon name="add" size={18} color={colors.mutedText} />
          </Touchable>
        </View>
      )}
      {isAdding && (
        <LoadsSheet
          title={`Add a ${name}`}
          units={units}
          fields={{ kg: { label: 'Weight', range: FREE_WEIGHT_KG_RANGE, valueKg: null } }}
          onSubmit={({ kg }) => setSelected(kg, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', margin: -3 },
  cell: { width: '20%', padding: 3 },
  key: { alignItems: 'center', borderRadius: radii.md, borderWidth: 1, borderColor: colors.border },
  selectedKey: { borderColor: colors.action, backgroundColor: applyOpacity(colors.action, 0.12) },
});
