import { formatNumber } from '@fettle/domain/common';
import type { Nutrients } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { Card, Column, MetricTile, Row, Text } from '../ui/index.ts';
import { MACRO_STYLES } from './display.ts';

/** A large calorie figure above a tile for each macronutrient. */
export function NutrientsCard({
  label,
  nutrients,
}: {
  label: string;
  nutrients: Nutrients;
}): ReactNode {
  return (
    <Card>
      <Column accessible>
        <Text variant="overline">{label}</Text>
        <Text variant="figure">
          {formatNumber(nutrients.kcal)}
          <Text color={colors.mutedText}> kcal</Text>
        </Text>
      </Column>
      <Row>
        {MACRO_STYLES.map(({ field, ...style }) => (
          <MetricTile key={field} {...style} value={formatNumber(nutrients[field])} unit="g" />
        ))}
      </Row>
    </Card>
  );
}
