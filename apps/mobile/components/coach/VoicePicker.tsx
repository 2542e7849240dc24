import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useCoachVoices } from '../../hooks/coach/useCoachVoices.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, spacing } from '../../theme.ts';
import {
  ErrorState,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  LoadingState,
  Row,
  Text,
  Touchable,
} from '../ui/index.ts';

const PREVIEW_TEXT = 'Nice work. Next up is back squat, set 2 of 3.';
const DEFAULT_VOICE = { id: null, name: 'Default', accent: 'Your phone’s own voice' };

export function VoicePicker(): ReactNode {
  const { speechSynthesizer } = useServices();
  const { store } = useUserSession();
  const { voicesQuery, selectedVoice } = useCoachVoices();
  useEffect(() => () => void speechSynthesizer.stopSpeech(), [speechSynthesizer]);

  async function previewVoice(voiceId: string | null): Promise<void> {
    await speechSynthesizer.stopSpeech();
    await speechSynthesizer.speakText(PREVIEW_TEXT, voiceId);
  }

  if (voicesQuery.isPending) return <LoadingState label="Finding voices" />;
  if (voicesQuery.isError) {
    return (
      <ErrorState message="Your phone didn’t list its voices." onRetry={voicesQuery.refetch} />
    );
  }
  return (
    <>
      <ListCard>
        {[DEFAULT_VOICE, ...voicesQuery.data].map(({ id, name, accent }) => {
          const isSelected = id === (selectedVoice ?? DEFAULT_VOICE).id;
          return (
            <Row key={id ?? name} gap={spacing.md}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                aria-label={`${name}, ${accent}`}
                onPress={() => store.updateProfile({ coachVoiceId: id })}
                style={styles.option}
              >
                <ListRow
                  title={name}
                  description={accent}
                  leading={
                    <Icon
                      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                      size={26}
                      color={isSelected ? colors.action : colors.outline}
                    />
                  }
                />
              </Touchable>
              <IconButton
                icon="volume-medium"
                label={`Preview ${name}, ${accent}`}
                shape="circle"
                color={colors.blue}
                onPress={() => previewVoice(id)}
              />
            </Row>
          );
        })}
      </ListCard>
      <Text variant="caption">
        These English voices work offline. You can add more in your phone’s accessibility settings.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
