import type { ReactNode } from 'react';
import { applyOpacity, colors, radii } from '../../../theme.ts';
import { Column, Icon } from '../../ui/index.ts';

/** Represents the signed-in user beside other people's `Avatar`. */
export function OwnAvatar({ size = 32 }: { size?: number }): ReactNode {
  const backgroundColor = applyOpacity(colors.orange, 0.16);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.round, backgroundColor }}
    >
      <Icon name="person" size={size / 2} color={colors.orange} />
    </Column>
  );
}
