import type { ReactNode } from 'react';
import { ProfileEditor } from '../../../components/profile/ProfileEditor.tsx';

export default function ScreeningSettingsRoute(): ReactNode {
  return <ProfileEditor title="Health check" sectionNames={['screening']} />;
}
