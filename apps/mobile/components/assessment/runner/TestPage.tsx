import { FITNESS_DOMAIN_LABELS, type FitnessTest } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { DetailScreen, PageTitle } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';

interface TestPageProps {
  test: FitnessTest;
  description?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function TestPage({ test, description, footer, children }: TestPageProps): ReactNode {
  return (
    <DetailScreen
      title={`${FITNESS_DOMAIN_LABELS[test.domain]} test`}
      footer={footer}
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
