import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/shell/TabScreen.tsx';

export default function AssessRoute(): ReactNode {
  return (
    <TabScreen overline="Fettle" title="Assess">
      {null}
    </TabScreen>
  );
}
