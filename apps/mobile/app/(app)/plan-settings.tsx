import type { ReactNode } from 'react';
import { PlanAdviceBanner } from '../../components/planning/PlanAdviceBanner.tsx';
import { ProfileEditor } from '../../components/profile/ProfileEditor.tsx';
import { Notice } from '../../components/ui/index.ts';

export default function PlanSettingsRoute(): ReactNode {
  return (
    <ProfileEditor
      title="Plan settings"
      sectionNames={['goal', 'schedule', 'equipment', 'screening']}
    >
      <Notice message="Changes apply to workouts you haven’t started. Your history and loads stay." />
      <PlanAdviceBanner />
    </ProfileEditor>
  );
}
