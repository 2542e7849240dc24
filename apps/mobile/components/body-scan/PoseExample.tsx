import type { ScanView } from '@fettle/domain/body-scan';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import frontImage from '../../assets/body-scan/front.jpg';
import sideImage from '../../assets/body-scan/side.jpg';
import { colors, radii, spacing } from '../../theme.ts';
import { Text } from '../ui/index.ts';

const EXAMPLES = {
  front: { image: frontImage, label: '1 · Front' },
  side: { image: sideImage, label: '2 · Side' },
};

interface PoseExampleProps {
  view: ScanView;
  style: ViewProps['style'];
}

export function PoseExample({ view, style }: PoseExampleProps): ReactNode {
  const { image, label } = EXAMPLES[view];
  return (
    <View style={[styles.frame, style]}>
      <Image aria-hidden source={image} style={styles.image} />
      <Text
        variant="overline"
        align="center"
        color={colors.text}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  image: { aspectRatio: 3 / 4 },
  label: { paddingVertical: spacing.sm },
});
