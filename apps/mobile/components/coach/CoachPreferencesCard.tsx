import { type ReactNode, useState } from 'react';
import { useCoachPreferences } from '../../hooks/coach/useCoachPreferences.ts';
import { colors } from '../../theme.ts';
import { IconTile, ListCard, ListRow, SwitchRow } from '../ui/index.ts';
import { CommandGuideSheet } from './CommandGuideSheet.tsx';

export function CoachPreferencesCard(): ReactNode {
  const { isListening, isMuted, setListening, setMuted } = useCoachPreferences();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Listen in workouts"
          description="Nothing is ever recorded"
          leading={<IconTile name="mic" color={colors.blue} />}
          value={isListening}
          onChange={setListening}
        />
        <SwitchRow
          title="Speak aloud"
          description="Cues and replies"
          leading={<IconTile name="volume-high" color={colors.blue} />}
          value={!isMuted}
          onChange={(isSpeaking) => setMuted(!isSpeaking)}
        />
        <ListRow
          title="What you can say"
          leading={<IconTile name="chatbubble-ellipses" color={colors.blue} />}
          onPress={() => setIsGuideOpen(true)}
        />
      </ListCard>
      {isGuideOpen && <CommandGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </>
  );
}
