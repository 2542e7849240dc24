import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CoachStatus } from '../../hooks/coach/useCoach.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, COMPACT_FONT_SCALE } from '../../theme.ts';
import { Button, Icon, type IconName, Row, Text, Touchable } from '../ui/index.ts';

interface StatusAppearance {
  text: string;
  icon: IconName;
  color: string;
}

const BLOCKED = { icon: 'mic-off', color: colors.amber } as const;

const STATUS_APPEARANCES: Record<CoachStatus, StatusAppearance> = {
  idle: { text: 'Say ‘Hey coach’', icon: 'mic', color: colors.blue },
  hearing: { text: 'Listening. Try ‘start’ or ‘next’', icon: 'radio', color: colors.blue },
  resolving: { text: 'One moment…', icon: 'mic', color: colors.mutedText },
  acting: { text: 'One moment…', icon: 'mic', color: colors.mutedText },
  speaking: { text: 'Coach is speaking', icon: 'mic', color: colors.mutedText },
  off: { text: 'Not listening. Tap to turn on', icon: 'mic-off', color: colors.mutedText },
  interrupted: { ...BLOCKED, text: 'Waiting for the microphone…' },
  denied: { ...BLOCKED, text: 'Microphone access is off' },
  languageMissing: { ...BLOCKED, text: 'Offline English is needed' },
  unsupported: { ...BLOCKED, text: 'Offline dictation is off or missing' },
};

interface CoachStatusLineProps {
  status: CoachStatus;
  onToggle: () => unknown;
  /** A control at the end of the line. */
  trailing?: ReactNode;
}

/** Says whether the coach is listening and, if it cannot, why. */
export function CoachStatusLine({ status, onToggle, trailing }: CoachStatusLineProps): ReactNode {
  const { openSettings, downloadLanguage } = useServices().speechRecognizer;
  const { text, icon, color } = STATUS_APPEARANCES[status];
  const actionProps = { variant: 'text', size: 'small', style: styles.action } as const;
  return (
    <Row gap={0}>
      <Touchable
        role="switch"
        aria-checked={status !== 'off'}
        aria-label={`Voice commands: ${text}`}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Row>
          <Icon name={icon} size={18} color={color} />
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{text}</Text>
        </Row>
      </Touchable>
      {status === 'denied' && <Button {...actionProps} label="Allow" onPress={openSettings} />}
      {status === 'languageMissing' && (
        <Button {...actionProps} label="Download" onPress={downloadLanguage} />
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1 },
  action: { paddingHorizontal: 3 },
});
