import type { ReactNode } from 'react';
import { ProfileEditor } from '../../../components/profile/ProfileEditor.tsx';

export default function DietSettingsRoute(): ReactNode {
  return <ProfileEditor title="Diet and allergies" sectionNames={['diet']} />;
}
