import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, getTintStyle, radii, spacing } from '../../theme.ts';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface NumberedStepsProps {
  steps: readonly { title: string; detail: string }[];
  color: string;
}

export function NumberedSteps({ steps, color }: NumberedStepsProps): ReactNode {
  return (
    <Column gap={spacing.md} style={styles.steps}>
      {steps.map(({ title, detail }, index) => (
        <Row key={title} accessible gap={spacing.md}>
          <Column align="center" justify="center" style={[styles.number, getTintStyle(color)]}>
            <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {index + 1}
            </Text>
          </Column>
          <Column flex={1}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { paddingVertical: spacing.xs },
  number: { width: 32, height: 32, borderRadius: radii.round },
});
