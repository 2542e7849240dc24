import type { TestOffer } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { UnavailableScreen } from '../UnavailableScreen.tsx';

export function ExcludedTestScreen({ offer }: { offer: TestOffer }): ReactNode {
  return (
    <UnavailableScreen
      screenTitle={offer.test.name}
      title="This test isn’t available"
      message={offer.exclusion ?? 'Choose another test.'}
    />
  );
}
