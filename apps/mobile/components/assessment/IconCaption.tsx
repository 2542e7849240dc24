import { WELLNESS_DISCLAIMER } from '@fettle/domain/assessment';
import { formatList } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { Icon, type IconName, Row, Text } from '../ui/index.ts';

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start" gap={6}>
      <Icon name={icon} size={16} color={colors.mutedText} />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

export function EquipmentCaption({ equipment }: { equipment: readonly string[] }): ReactNode {
  if (equipment.length === 0) return null;
  return <IconCaption icon="cube-outline" text={`You need ${formatList(equipment)}.`} />;
}

export function Disclaimer(): ReactNode {
  return <IconCaption icon="information-circle-outline" text={WELLNESS_DISCLAIMER} />;
}
