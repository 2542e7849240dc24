import { suggestWarmUps } from '@fettle/domain/loads';
import { formatLoad, formatReps, formatSet, type SetLog } from '@fettle/domain/training-records';
import type { ExerciseLog } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { colors, getTintStyle, radii } from '../../../theme.ts';
import { Column, Divider, Row, Text, Touchable } from '../../ui/index.ts';

const MAX_FONT_SCALE = 1.2;

interface WarmUpsProps {
  log: ExerciseLog;
  onLog: ActiveWorkout['logSet'];
  onEdit: (set: SetLog) => void;
}

/** The suggested warm-up sets. A tap logs one, and a later tap edits it. */
export function WarmUps({ log, onLog, onEdit }: WarmUpsProps): ReactNode {
  const { exercise, prescription, warmUps } = log;
  const { units } = useProfile();
  const suggestions = suggestWarmUps(prescription, useExerciseSetting(exercise).limits);
  if (suggestions.length === 0) return null;

  return (
    <>
      <Row gap={6} style={styles.row}>
        <Column flex={1}>
          <Text variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Warm-up
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Tap to log
          </Text>
        </Column>
        {suggestions.map((suggestion, index) => {
          const setNo = index + 1;
          const logged = warmUps.find((set) => set.setNo === setNo);
          const set = logged ?? suggestion;
          return (
            <Touchable
              key={setNo}
              role="checkbox"
              aria-checked={logged !== undefined}
              aria-label={`Warm-up: ${formatSet(exercise, set, units)}`}
              onPress={() =>
                logged ? onEdit(logged) : onLog({ ...set, setNo, kind: 'warmUp', rpe: null })
              }
              style={[styles.warmUp, logged && getTintStyle(colors.green)]}
            >
              <Text
                variant="smallLabel"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color={logged ? colors.green : colors.text}
              >
                {formatLoad(set.kg, units)}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {logged ? 'Done' : formatReps(exercise, set.reps)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  warmUp: {
    flexBasis: '22%',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
