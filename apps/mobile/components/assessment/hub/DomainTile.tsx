import {
  type DomainStatus,
  FITNESS_DOMAIN_LABELS,
  type FitnessTest,
} from '@fettle/domain/assessment';
import { formatRelativeDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useClock.ts';
import { colors, domainStyles, radii, spacing } from '../../../theme.ts';
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '../../ui/index.ts';
import { openArea, openTest } from '../navigation.ts';

const START_BUTTON_WIDTH = 54;

interface DomainTileProps {
  status: DomainStatus;
  isSuggested: boolean;
}

/** Overlays the tile, because a screen reader cannot reach a button that is nested in another. */
function StartButton({ test }: { test: FitnessTest }): ReactNode {
  return (
    <Touchable
      aria-label={`Start: ${test.name}`}
      onPress={() => openTest(test.code)}
      style={styles.start}
    >
      <View style={styles.startPill}>
        <Text
          variant="smallLabel"
          color={colors.inverseText}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          Start
        </Text>
      </View>
    </Touchable>
  );
}

export function DomainTile({ status, isSuggested }: DomainTileProps): ReactNode {
  const { domain, latestResult, scoredResult, preferredTest, isRetestDue } = status;
  const { icon, color } = domainStyles[domain];
  const today = useToday();
  const name = FITNESS_DOMAIN_LABELS[domain];
  const datedResult = scoredResult ?? latestResult;
  const date = datedResult && formatRelativeDate(datedResult.takenOn, today);
  const retestPrompt = isRetestDue && 'Retest due';
  const placeholder = latestResult ? 'No score' : 'Not tested';
  const labelParts = [
    name,
    scoredResult ? `score ${scoredResult.score}` : placeholder,
    date,
    retestPrompt,
  ];
  const testToStart = isSuggested && !latestResult ? preferredTest : undefined;

  return (
    <View style={styles.cell}>
      <Card
        gap={2}
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openArea(domain)}
        style={styles.tile}
      >
        <Row gap={6}>
          <Icon name={icon} size={18} color={color} />
          <Text variant="smallLabel" style={styles.name}>
            {name}
          </Text>
        </Row>
        <Column gap={6}>
          <Row justify="space-between" style={[styles.figures, testToStart && styles.besideStart]}>
            {scoredResult ? (
              <Text variant="headline" color={color} style={styles.score}>
                {scoredResult.score}
              </Text>
            ) : (
              <Text color={colors.mutedText}>{placeholder}</Text>
            )}
            {latestResult && (
              <Column align="flex-end" flex={1}>
                <Text variant="caption" style={isRetestDue && styles.compact}>
                  {date}
                </Text>
                {isRetestDue && (
                  <Text variant="smallLabel" color={colors.amber} style={styles.compact}>
                    {retestPrompt}
                  </Text>
                )}
              </Column>
            )}
            {!latestResult && !testToStart && (
              <Icon name="chevron-forward" size={16} color={colors.mutedText} />
            )}
          </Row>
          <ProgressBar fraction={(scoredResult?.score ?? 0) / 100} color={color} height={4} />
        </Column>
      </Card>
      {testToStart && <StartButton test={testToStart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '45%', flexGrow: 1 },
  tile: { flexGrow: 1, minHeight: 88, justifyContent: 'space-between', padding: spacing.md },
  name: { fontSize: 14, letterSpacing: -0.2 },
  figures: { minHeight: 28 },
  compact: { fontSize: 12, lineHeight: 14 },
  besideStart: { paddingRight: START_BUTTON_WIDTH },
  score: { flexShrink: 0, fontSize: 24 },
  start: { position: 'absolute', right: spacing.md, bottom: 15, width: START_BUTTON_WIDTH },
  startPill: {
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
});
