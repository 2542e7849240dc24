import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { Card, DetailScreen, ProgressBar, Text } from '../ui/index.ts';

interface ImportProgressScreenProps {
  label: string;
  fraction: number;
}

export function ImportProgressScreen({ label, fraction }: ImportProgressScreenProps): ReactNode {
  useAnnouncement(label);
  return (
    <DetailScreen title="Import workouts">
      <Card>
        <Text variant="heading" aria-live="polite">
          {label}
        </Text>
        <Text variant="figure" isTabular>
          {Math.round(100 * fraction)}%
        </Text>
        <ProgressBar fraction={fraction} height={8} />
      </Card>
    </DetailScreen>
  );
}
