import type { ReactNode } from 'react';
import { DetailScreen, EmptyState } from '../ui/index.ts';
import { returnToHub } from './navigation.ts';

interface NotFoundScreenProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** Replaces a test, result or area that does not exist. */
export function NotFoundScreen({ screenTitle, ...text }: NotFoundScreenProps): ReactNode {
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
