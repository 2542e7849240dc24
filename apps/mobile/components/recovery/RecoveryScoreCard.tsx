import type { Intensity } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { COMPACT_FONT_SCALE, spacing } from '../../theme.ts';
import { Card, Column, ProgressRing, Row, Text } from '../ui/index.ts';
import { RECOVERY_COLORS } from './appearance.ts';

const RECOVERY_TEXTS: Record<Intensity, { title: string; advice: string }> = {
  high: { title: 'Well recovered', advice: 'Nothing here holds back today’s session.' },
  moderate: { title: 'Getting there', advice: 'Aim for moderate: same loads, fewer sets.' },
  low: { title: 'Take it easy', advice: 'Aim for low intensity: fewer, lighter sets.' },
};

interface RecoveryScoreCardProps {
  score: number;
  intensity: Intensity;
}

export function RecoveryScoreCard({ score, intensity }: RecoveryScoreCardProps): ReactNode {
  const { title, advice } = RECOVERY_TEXTS[intensity];
  const color = RECOVERY_COLORS[intensity];
  return (
    <Card>
      <Row accessible gap={spacing.lg}>
        <ProgressRing fraction={score / 100} size={108} color={color}>
          <Text variant="figure">{score}</Text>
          <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            of 100
          </Text>
        </ProgressRing>
        <Column flex={1} gap={2}>
          <Text variant="overline" color={color}>
            Today
          </Text>
          <Text variant="headline">{title}</Text>
          <Text variant="caption">{advice}</Text>
        </Column>
      </Row>
    </Card>
  );
}
