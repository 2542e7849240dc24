import type { CoachAction } from '@fettle/domain/coach';
import type { CheckIn, PrescribedIntensity } from '@fettle/domain/training-records';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCoach } from '../../hooks/coach/useCoach.ts';
import { colors, spacing } from '../../theme.ts';
import { AiHelpDialog } from '../ai/AiHelpDialog.tsx';
import { Column, IconButton, Row } from '../ui/index.ts';
import { CaptionCard } from './CaptionCard.tsx';
import { CoachStatusLine } from './CoachStatusLine.tsx';

interface SuggestionCoachProps {
  /** The reply to "next": `Full body A: 3 exercises, about 35 minutes.` */
  sessionSummary: string;
  appliedCheckIns: readonly CheckIn[];
  intensity: PrescribedIntensity | undefined;
  onStart: () => unknown;
  onChangeCheckIns: (checkIns: CheckIn[]) => unknown;
  /** The start button, with `flex={1}`. */
  children: ReactNode;
}

/** Renders a microphone button beside `children`, and the coach's caption above them. */
export function SuggestionCoach({
  sessionSummary,
  appliedCheckIns,
  intensity,
  onStart,
  onChangeCheckIns,
  children,
}: SuggestionCoachProps): ReactNode {
  const [isListening, setIsListening] = useState(false);
  const [spokenCheckIns, setSpokenCheckIns] = useState<CheckIn[]>([]);
  const { status, caption, dispatch, aiDialog } = useCoach({
    session: { status: 'suggested', summary: sessionSummary, appliedCheckIns, intensity },
    isListening,
    performAction,
  });
  // The microphone does not turn itself on again when the member returns to the tab.
  useFocusEffect(useCallback(() => () => setIsListening(false), []));

  /** Removes the last check-in, with any others of the same sentence. */
  function undoCheckIns(): unknown {
    const isLastSpoken = spokenCheckIns.at(-1) === appliedCheckIns.at(-1);
    const undone = isLastSpoken ? spokenCheckIns : appliedCheckIns.slice(-1);
    return onChangeCheckIns(appliedCheckIns.filter((checkIn) => !undone.includes(checkIn)));
  }

  function performAction(action: CoachAction): unknown {
    if (action.type === 'undo') return undoCheckIns();
    if (action.type !== 'checkIn') return onStart();
    setSpokenCheckIns(action.checkIns);
    return onChangeCheckIns([...appliedCheckIns, ...action.checkIns]);
  }

  function toggleListening(): void {
    setIsListening(!isListening);
    if (!isListening) dispatch({ type: 'microphonePressed' });
  }

  return (
    <Column gap={spacing.xs}>
      {isListening && caption && <CaptionCard text={caption.text} />}
      {isListening && <CoachStatusLine status={status} onToggle={toggleListening} />}
      <Row>
        {children}
        <IconButton
          icon="mic"
          label={isListening ? 'Stop listening' : 'Talk to the coach'}
          shape="square"
          size={56}
          color={isListening ? colors.inverseText : colors.text}
          onPress={toggleListening}
          style={isListening && styles.activeButton}
        />
      </Row>
      <AiHelpDialog dialog={aiDialog} />
    </Column>
  );
}

const styles = StyleSheet.create({
  activeButton: { backgroundColor: colors.blue },
});
