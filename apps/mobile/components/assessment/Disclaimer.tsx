import { WELLNESS_DISCLAIMER } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { IconCaption } from '../ui/index.ts';

export function Disclaimer(): ReactNode {
  return <IconCaption icon="information-circle-outline" text={WELLNESS_DISCLAIMER} />;
}
