import { FITNESS_DOMAIN_LABELS, type ScoredResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { domainStyles } from '../../theme.ts';
import { ProgressRing, Text } from '../ui/index.ts';

/** The full label of body composition is wider than the ring. */
const RING_LABELS = { ...FITNESS_DOMAIN_LABELS, bodyComposition: 'Body' };

export function ScoreRing({ result }: { result: ScoredResult }): ReactNode {
  const { domain, score } = result;
  return (
    <View
      accessible
      role="img"
      aria-label={`${FITNESS_DOMAIN_LABELS[domain]} score ${score} out of 100`}
    >
      <ProgressRing fraction={score / 100} size={108} color={domainStyles[domain].color}>
        <Text variant="figure" allowFontScaling={false}>
          {score}
        </Text>
        <Text variant="caption" allowFontScaling={false} style={styles.label}>
          {RING_LABELS[domain]}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: -4, marginBottom: 4, fontSize: 12 },
});
