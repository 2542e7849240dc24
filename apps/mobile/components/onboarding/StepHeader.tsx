import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.ts';
import { IconButton, Row, Text } from '../ui/index.ts';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <Row flex={1} gap={spacing.xs}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
      <Text variant="caption" isTabular>
        {stepIndex + 1} of {stepCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, paddingLeft: spacing.sm, paddingRight: spacing.gutter },
  segment: { flex: 1, height: 5, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.action },
});
