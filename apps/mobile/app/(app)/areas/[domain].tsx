import { FITNESS_DOMAINS } from '@fettle/domain/assessment';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AreaScreen } from '../../../components/assessment/area/AreaScreen.tsx';
import { NotFoundScreen } from '../../../components/assessment/NotFoundScreen.tsx';

export default function AreaRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ domain: string }>();
  const domain = FITNESS_DOMAINS.find((candidate) => candidate === parameters.domain);
  if (domain) return <AreaScreen domain={domain} />;
  return (
    <NotFoundScreen
      screenTitle="Area"
      title="We can’t find that area"
      message="Choose one of the six on the Assess tab."
    />
  );
}
