import { PRIVACY_NOTICE } from '@fettle/domain/auth';
import type { ReactNode } from 'react';
import { ArticleScreen } from '../../../components/settings/ArticleScreen.tsx';

export default function PrivacyRoute(): ReactNode {
  return <ArticleScreen title="Privacy" sections={PRIVACY_NOTICE} />;
}
