import { FITNESS_DOMAIN_LABELS, type FitnessTest } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAndroidBack } from '../../../hooks/useAndroidBack.ts';
import { DetailScreen, PageTitle } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';

interface TestPageProps {
  test: FitnessTest;
  description?: string;
  footer?: ReactNode;
  /** A new value returns the page to the top. */
  scrollKey?: string;
  /** Replaces leaving the screen. */
  onBack?: () => void;
  children: ReactNode;
}

export function TestPage({
  test,
  description,
  children,
  ...screenProps
}: TestPageProps): ReactNode {
  useAndroidBack(screenProps.onBack);
  return (
    <DetailScreen
      {...screenProps}
      title={`${FITNESS_DOMAIN_LABELS[test.domain]} test`}
      isFooterRaised={test.camera === null}
    >
      <PageTitle
        title={test.name}
        description={description}
        trailing={<DomainIcon domain={test.domain} size={48} />}
      />
      {children}
    </DetailScreen>
  );
}
