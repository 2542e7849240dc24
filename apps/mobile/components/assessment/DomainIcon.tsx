import type { FitnessDomain } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { domainStyles } from '../../theme.ts';
import { IconTile } from '../ui/index.ts';

export function DomainIcon({ domain, size }: { domain: FitnessDomain; size?: number }): ReactNode {
  const { icon, color } = domainStyles[domain];
  return <IconTile name={icon} color={color} size={size} />;
}
