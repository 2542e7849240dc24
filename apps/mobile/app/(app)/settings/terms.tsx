import { TERMS_OF_USE } from '@fettle/domain/auth';
import type { ReactNode } from 'react';
import { PolicyScreen } from '../../../components/settings/PolicyScreen.tsx';

export default function TermsRoute(): ReactNode {
  return <PolicyScreen title="Terms of use" sections={TERMS_OF_USE} />;
}
