import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/shell/TabScreen.tsx';

export default function NutritionRoute(): ReactNode {
  return (
    <TabScreen overline="Fettle" title="Nutrition">
      {null}
    </TabScreen>
  );
}
