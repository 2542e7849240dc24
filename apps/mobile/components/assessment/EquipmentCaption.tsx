import { formatList } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { IconCaption } from '../ui/index.ts';

export function EquipmentCaption({ equipment }: { equipment: readonly string[] }): ReactNode {
  if (equipment.length === 0) return null;
  return <IconCaption icon="cube-outline" text={`You need ${formatList(equipment)}.`} />;
}
