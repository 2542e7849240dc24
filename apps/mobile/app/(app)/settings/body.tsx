import type { ReactNode } from 'react';
import { ProfileEditor } from '../../../components/profile/ProfileEditor.tsx';

export default function BodySettingsRoute(): ReactNode {
  return <ProfileEditor title="Profile" sectionNames={['body']} />;
}
