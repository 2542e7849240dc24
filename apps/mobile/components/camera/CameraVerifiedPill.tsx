import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { Pill } from '../ui/index.ts';

export function CameraVerifiedPill(): ReactNode {
  return <Pill label="Camera verified" icon="shield-checkmark" color={colors.green} />;
}
