import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../../theme.ts';
import { Icon } from '../../ui/index.ts';

export function VerifiedMark(): ReactNode {
  return (
    <View accessible role="img" aria-label="Camera verified">
      <Icon name="shield-checkmark" size={15} color={colors.green} />
    </View>
  );
}
