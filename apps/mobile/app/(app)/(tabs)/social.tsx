import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/shell/TabScreen.tsx';

export default function SocialRoute(): ReactNode {
  return (
    <TabScreen overline="Fettle" title="Social">
      {null}
    </TabScreen>
  );
}
