import { sumValues } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { colors, getTintStyle, radii } from '../../theme.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

const AVATAR_COLORS = [
  colors.violet,
  colors.blue,
  colors.teal,
  colors.pink,
  colors.lime,
  colors.orange,
];

/** The initial of `name`, in a colour that is always the same for that name. */
export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  const characters = Array.from(name);
  const checksum = sumValues(characters, (character) => character.charCodeAt(0));
  const color = AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? colors.orange;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[getTintStyle(color), { width: size, height: size, borderRadius: radii.round }]}
    >
      <Text variant={size >= 40 ? 'heading' : 'smallLabel'} color={color} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
    </Column>
  );
}
