import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/shell/TabScreen.tsx';

export default function WorkoutRoute(): ReactNode {
  return (
    <TabScreen overline="Fettle" title="Workout">
      {null}
    </TabScreen>
  );
}
