import type { CheckIn } from '@fettle/domain/training-records';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCoach } from '../../hooks/coach/useCoach.ts';
import { colors, spacing } from '../../theme.ts';
import { Column, IconButton, Row } from '../ui/index.ts';
import { CaptionCard } from './CaptionCard.tsx';
import { CoachStatusLine } from './CoachStatusLine.tsx';

interface SuggestionCoachProps {
  /** The reply to "next": `Full body A: 3 exercises, about 35 minutes.` */
  sessionSummary: string;
  appliedCheckIns: readonly CheckIn[];
  onStart: () => unknown;
  /** Receives only check-ins that are not in `appliedCheckIns`. */
  onCheckIns: (checkIns: CheckIn[]) => unknown;
  /** The start button, with `flex={1}`. */
  children: ReactNode;
}

/** Renders a microphone button beside `children`, and the coach's caption above them. */
export function SuggestionCoach({
  sessionSummary,
  appliedCheckIns,
  onStart,
  onCheckIns,
  children,
}: SuggestionCoachProps): ReactNode {
  const [isListening, setIsListening] = useState(false);
  const { status, caption, dispatch, aiHelpNotice } = useCoach({
    session: { status: 'suggested', summary: sessionSummary, appliedCheckIns },
    isListening,
    performAction: (action) =>
      action.type === 'checkIn' ? onCheckIns(action.checkIns) : onStart(),
  });
  // The microphone does not turn itself on again when the user returns to the tab.
  useFocusEffect(useCallback(() => () => setIsListening(false), []));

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
      {aiHelpNotice}
    </Column>
  );
}

const styles = StyleSheet.create({
  activeButton: { backgroundColor: colors.blue },
});
