import type { ReactNode } from 'react';
import { DetailScreen, EmptyState } from '../ui/index.ts';
import { returnToHub } from './navigation.ts';

interface UnavailableScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a test, result or area that does not exist or is not offered. */
export function UnavailableScreen({ screenTitle, ...text }: UnavailableScreenProps): ReactNode {
  return (
    <DetailScreen title={screenTitle}>
      <EmptyState
        {...text}
        icon="speedometer"
        action={{ label: 'See all areas', onPress: returnToHub }}
      />
    </DetailScreen>
  );
}
