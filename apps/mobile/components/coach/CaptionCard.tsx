import { preventUnitBreaks } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, getTintStyle, radii, spacing } from '../../theme.ts';
import { Button, Column, Icon, Row, Text } from '../ui/index.ts';

interface CaptionCardProps {
  text: string;
  onUndo?: () => void;
}

export function CaptionCard({ text, onUndo }: CaptionCardProps): ReactNode {
  return (
    <Row gap={10} style={styles.card}>
      <Icon name="chatbubble-ellipses" color={colors.blue} />
      <Column accessible flex={1}>
        <Text variant="overline" color={colors.blue}>
          Coach
        </Text>
        <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {preventUnitBreaks(text)}
        </Text>
      </Column>
      {onUndo && (
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="secondary"
          size="small"
          onPress={onUndo}
          style={styles.undo}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    ...getTintStyle(colors.blue),
    minHeight: 64,
    padding: 9,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  undo: {
    gap: spacing.xs,
    paddingHorizontal: 10,
    backgroundColor: colors.page,
    borderColor: colors.page,
  },
});
