import {
  type DomainStatus,
  FITNESS_DOMAIN_LABELS,
  type FitnessTest,
} from '@fettle/domain/assessment';
import { formatRelativeDate } from '@fettle/domain/common';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useClock.ts';
import { colors, domainStyles, radii, spacing } from '../../../theme.ts';
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '../../ui/index.ts';
import { openArea, openTest } from '../navigation.ts';

const START_BUTTON_WIDTH = 54;
/** Larger text does not fit a tile that is half the screen wide. */
const MAX_FONT_SCALE = 1.2;

interface DomainTileProps {
  status: DomainStatus;
  isSuggested: boolean;
}

function TileText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text {...props} maxFontSizeMultiplier={MAX_FONT_SCALE} />;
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
        <TileText variant="smallLabel" color={colors.inverseText} align="center">
          Start
        </TileText>
      </View>
    </Touchable>
  );
}

function TileScore({ status }: { status: DomainStatus }): ReactNode {
  if (!status.scoredResult) {
    return (
      <TileText color={colors.mutedText}>
        {status.latestResult ? 'No score' : 'Not tested'}
      </TileText>
    );
  }
  return (
    <TileText variant="headline" color={domainStyles[status.domain].color} style={styles.score}>
      {status.scoredResult.score}
    </TileText>
  );
}

function TileDate({ text, isRetestDue }: { text: string; isRetestDue: boolean }): ReactNode {
  return (
    <Column align="flex-end" flex={1}>
      <TileText variant="caption" style={isRetestDue && styles.compact}>
        {text}
      </TileText>
      {isRetestDue && (
        <TileText variant="smallLabel" color={colors.amber} style={styles.compact}>
          Retest due
        </TileText>
      )}
    </Column>
  );
}

export function DomainTile({ status, isSuggested }: DomainTileProps): ReactNode {
  const { domain, latestResult, scoredResult, preferredTest, isRetestDue } = status;
  const { icon, color } = domainStyles[domain];
  const today = useToday();
  const datedResult = scoredResult ?? latestResult;
  const dateText = datedResult && formatRelativeDate(datedResult.takenOn, today);
  const testToStart = isSuggested && !latestResult ? preferredTest : undefined;

  return (
    <View style={styles.cell}>
      <Card
        gap={2}

        onPress={() => openArea(domain)}
        style={styles.tile}
      >
        <Row gap={6}>
          <Icon name={icon} size={18} color={color} />
          <TileText variant="smallLabel" style={styles.name}>
            {FITNESS_DOMAIN_LABELS[domain]}
          </TileText>
        </Row>
        <Column gap={6}>
          <Row justify="space-between" style={[styles.figures, testToStart && styles.besideStart]}>
            <TileScore status={status} />
            {dateText !== undefined && <TileDate text={dateText} isRetestDue={isRetestDue} />}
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
