import type { ReactNode } from 'react';
import { CoachPreferencesCard } from '../../../components/coach/CoachPreferencesCard.tsx';
import { VoicePicker } from '../../../components/coach/VoicePicker.tsx';
import { DetailScreen, SectionHeader } from '../../../components/ui/index.ts';

export default function VoiceSettingsRoute(): ReactNode {
  return (
    <DetailScreen title="Voice coach">
      <CoachPreferencesCard />
      <SectionHeader title="Voice" />
      <VoicePicker />
    </DetailScreen>
  );
}
