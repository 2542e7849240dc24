import {
  findResultPrompt,
  FITNESS_DOMAIN_LABELS,
  formatWellnessAge,
  getWellnessDirection,
  listWellnessContributions,
  type ScoredResult,
  type WellnessContribution,
} from '@fettle/domain/assessment';
import { formatSignedNumber } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAge } from '../../../hooks/useProfile.ts';
import { COMPACT_FONT_SCALE, colors, domainStyles, spacing } from '../../../theme.ts';
import {
  Card,
  Column,
  Divider,
  Icon,
  Row,
  SectionHeader,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { openArea } from '../navigation.ts';
import { DIFFERENCE_COLORS } from '../WellnessFigure.tsx';

const MAX_BAR_WIDTH = 44;

interface ContributionRowProps {
  contribution: WellnessContribution;
  /** The years that a bar of full width represents. */
  maxYears: number;
}

function ContributionRow({
  contribution: { result, years },
  maxYears,
}: ContributionRowProps): ReactNode {
  const { icon, color } = domainStyles[result.domain];
  const name = FITNESS_DOMAIN_LABELS[result.domain];
  const yearsText = formatSignedNumber(years, 1);
  const isGainAtRaisedRisk = years < 0 && findResultPrompt(result) !== null;
  const yearsColor = DIFFERENCE_COLORS[isGainAtRaisedRisk ? 'same' : getWellnessDirection(years)];
  const width = (MAX_BAR_WIDTH * Math.abs(years)) / maxYears;
  const left = years < 0 ? MAX_BAR_WIDTH - width : MAX_BAR_WIDTH;
  return (
    <Touchable
      aria-label={`${name}, score ${result.score}, ${yearsText} years`}
      onPress={() => openArea(result.domain)}
    >
      <Row>
        <Icon name={icon} color={color} />
        <Column flex={1}>
          <Text variant="smallLabel" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {name}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Score {result.score}
          </Text>
        </Column>
        <View style={styles.plot}>
          <View style={[styles.bar, { left, width, backgroundColor: yearsColor }]} />
          <View style={styles.axis} />
        </View>
        <Text
          variant="label"
          color={yearsColor}
          align="right"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.years}
        >
          {yearsText}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ContributionsCardProps {
  wellnessAge: number;
  domainScores: readonly ScoredResult[];
}

/** The sum that leads from the user's age to the wellness age. */
export function ContributionsCard({
  wellnessAge,
  domainScores,
}: ContributionsCardProps): ReactNode {
  const age = useAge();
  const contributions = listWellnessContributions(domainScores);
  const maxYears = Math.max(1, ...contributions.map(({ years }) => Math.abs(years)));
  return (
    <>
      <SectionHeader title="How it adds up" hint="Years" />
      <Card gap={spacing.sm}>
        <Row accessible justify="space-between">
          <Text color={colors.mutedText}>Your age</Text>
          <Text variant="label" isTabular>
            {age.toFixed(1)}
          </Text>
        </Row>
        <Divider />
        <Column>
          {contributions.map((contribution) => (
            <ContributionRow
              key={contribution.result.id}
              contribution={contribution}
              maxYears={maxYears}
            />
          ))}
        </Column>
        <Divider />
        <Row accessible justify="space-between">
          <Text variant="label">Your wellness age</Text>
          <Text variant="headline">{formatWellnessAge(wellnessAge)}</Text>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { width: MAX_BAR_WIDTH * 2, height: 46, justifyContent: 'center' },
  bar: { height: 10, borderRadius: 2 },
  axis: {
    position: 'absolute',
    left: MAX_BAR_WIDTH,
    width: 1,
    height: '100%',
    backgroundColor: colors.border,
  },
  years: { minWidth: 38 },
});
