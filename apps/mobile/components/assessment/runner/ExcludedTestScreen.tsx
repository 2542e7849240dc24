import type { TestOffer } from '@fettle/domain/assessment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/index.ts';
import { TestPage } from './TestPage.tsx';

export function ExcludedTestScreen({
  offer: { test, exclusion },
}: {
  offer: TestOffer;
}): ReactNode {
  return (
    <TestPage test={test}>
      <EmptyState
        icon="eye-off"
        title="This test isn’t available"
        message={exclusion ?? 'Choose another test.'}
        action={{
          label: 'See other tests',
          onPress: () => router.replace(`/areas/${test.domain}`),
        }}
      />
    </TestPage>
  );
}
