import type { ReactNode } from 'react';
import { Text } from '../../ui/index.ts';

export function ScoreDisclaimer(): ReactNode {
  return (
    <Text variant="caption" align="center">
      A score is a wellness estimate, not a diagnosis.
    </Text>
  );
}
