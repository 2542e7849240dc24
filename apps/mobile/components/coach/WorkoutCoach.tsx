import type { CoachAction, CoachedWorkoutState } from '@fettle/domain/coach';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoach } from '../../hooks/coach/useCoach.ts';
import { useCoachPreferences } from '../../hooks/coach/useCoachPreferences.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, spacing } from '../../theme.ts';
import { AiHelpDialog } from '../ai/AiHelpDialog.tsx';
import { IconButton } from '../ui/index.ts';
import { CaptionCard } from './CaptionCard.tsx';
import { CoachStatusLine } from './CoachStatusLine.tsx';

interface WorkoutCoachProps {
  workout: CoachedWorkoutState;
  /** May return a promise. The coach reports a rejection to the member. */
  onAction: (action: CoachAction) => unknown;
}

/** The first child of a workout's raised footer. It must stay mounted between sets and rests. */
export function WorkoutCoach({ workout, onAction }: WorkoutCoachProps): ReactNode {
  const { playCue } = useServices();
  const { isListening, isMuted, setListening, setMuted } = useCoachPreferences();
  const { status, caption, dispatch, aiDialog } = useCoach({
    session: { ...workout, status: 'inProgress' },
    isListening,
    async performAction(action) {
      await onAction(action);
      // A tone confirms these, because the coach is silent in a set and after its screen closes.
      if (action.type === 'start' || action.type === 'finish') playCue(action.type);
    },
  });

  useEffect(() => {
    if (caption?.isUnspoken) playCue('caption');
  }, [caption, playCue]);

  return (
    <View style={styles.coach}>
      {caption && (
        <View style={styles.captionArea}>
          <CaptionCard
            text={caption.text}
            onUndo={caption.canUndo ? () => dispatch({ type: 'undoPressed' }) : undefined}
          />
        </View>
      )}
      <CoachStatusLine
        status={status}
        onToggle={() => setListening(!isListening)}
        trailing={
          <IconButton
            icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
            label={isMuted ? 'Unmute coach' : 'Mute coach'}
            color={colors.mutedText}
            onPress={() => setMuted(!isMuted)}
            style={styles.muteButton}
          />
        }
      />
      <AiHelpDialog dialog={aiDialog} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the status line supply the footer's padding and gap.
  coach: { marginVertical: -spacing.xs },
  // Covers the footer's padding and top border, so that the caption appears above the footer.
  captionArea: {
    marginTop: -spacing.xs - 2,
    marginBottom: spacing.xs,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  muteButton: { marginRight: -10 },
});
