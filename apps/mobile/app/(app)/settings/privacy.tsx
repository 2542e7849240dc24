import { PRIVACY_NOTICE } from '@fettle/domain/auth';
import type { ReactNode } from 'react';
import { PolicyScreen } from '../../../components/settings/PolicyScreen.tsx';

export default function PrivacyRoute(): ReactNode {
  return <PolicyScreen title="Privacy" sections={PRIVACY_NOTICE} />;
}
