import type { ReactNode } from 'react';
import { AdviceBanner } from '../profile/AdviceNotice.tsx';

export function NutritionAdviceBanner(): ReactNode {
  return <AdviceBanner effect="Ask a doctor or dietitian before you follow these targets." />;
}
