import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { IconTile, ListRow } from '../ui/index.ts';

export function VoiceSettings(): ReactNode {
  return (
    <ListRow
      title="Voice coach"
      description="Choose a voice and see what to say"
      leading={<IconTile name="mic" color={colors.blue} />}
      onPress={() => router.navigate('/settings/voice')}
    />
  );
}
