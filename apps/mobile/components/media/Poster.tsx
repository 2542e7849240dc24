import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.ts';
import { Icon } from '../ui/index.ts';
import { findClip } from './clips.ts';

interface PosterProps {
  clipCode: string;
  size: number;
}

/** A decorative square thumbnail. The row that contains it carries the accessible name. */
export function Poster({ clipCode, size }: PosterProps): ReactNode {
  const clip = findClip(clipCode);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {clip ? (
        <Image source={clip.thumbnail} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="barbell-outline" size={size * 0.45} color={colors.outline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
});
