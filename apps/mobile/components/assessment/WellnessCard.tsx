import type { AssessmentOverview, ScoredResult, WellnessProgress } from '@fettle/domain/assessment';
import { clampToRange } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, Icon, Row, Text } from '../ui/index.ts';
import { CardFooter } from './CardFooter.tsx';
import { DomainRadar } from './DomainRadar.tsx';
import { Disclaimer } from './Disclaimer.tsx';
import { PregnancyNote } from './PregnancyNote.tsx';
import { WellnessFigure, WellnessRequirement } from './WellnessFigure.tsx';

const RADAR_RADIUS_RANGE = { min: 44, max: 72 };
const COMPACT_RADAR_RADIUS = 48;

/** The window width that the gutters, the text and the radar's icons take. */
const RESERVED_WIDTH = 246;

interface WellnessCardProps {
  overview: Pick<AssessmentOverview, 'wellnessAge' | 'domainScores'>;
  /** Replaces the comparison with the member's age. */
  progress?: WellnessProgress;
  previousScores?: readonly ScoredResult[];
  isCompact?: boolean;
  onPress?: () => void;
}

export function WellnessCard({
  overview,
  progress,
  previousScores,
  isCompact,
  onPress,
}: WellnessCardProps): ReactNode {
  const { wellnessAge, domainScores } = overview;
  const { width } = useWindowDimensions();
  const radius = clampToRange((width - RESERVED_WIDTH) / 2, RADAR_RADIUS_RANGE);
  return (
    <>
      <Card gap={0} onPress={onPress} style={styles.card}>
        <Row gap={0}>
          <Column flex={1} gap={2} style={styles.summary}>
            <Text variant="overline">Wellness age</Text>
            {wellnessAge === null ? (
              <Column style={styles.requirement}>
                <WellnessRequirement scoredCount={domainScores.length} />
              </Column>
            ) : (
              <WellnessFigure wellnessAge={wellnessAge} progress={progress} />
            )}
          </Column>
          <Column style={[styles.radar, isCompact && styles.compactRadar]}>
            <DomainRadar
              domainScores={domainScores}
              previousScores={previousScores}
              radius={isCompact ? COMPACT_RADAR_RADIUS : radius}
            />
          </Column>
        </Row>
        <CardFooter>
          <Column flex={1}>
            <Disclaimer />
          </Column>
          {onPress && <Icon name="chevron-forward" size={16} color={colors.mutedText} />}
        </CardFooter>
      </Card>
      <PregnancyNote results={domainScores} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  summary: { paddingVertical: spacing.sm },
  requirement: { marginRight: spacing.lg },
  // A hexagon is narrower than its square frame.
  radar: { marginLeft: -spacing.md, marginRight: -spacing.lg, marginVertical: spacing.md },
  compactRadar: { marginLeft: spacing.sm, marginRight: -spacing.xs },
});
