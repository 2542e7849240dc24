import { formatTimer } from '@fettle/domain/common';
import { isEffortLimited, suggestWarmUps } from '@fettle/domain/loads';
import { EFFORT_CEILING } from '@fettle/domain/screening';
import { type CurrentSet, getTimerSeconds, type SetTimer } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { colors, radii, spacing } from '../../../theme.ts';
import { withForm } from '../../form/index.ts';
import { Column, Divider, ProgressBar, Text } from '../../ui/index.ts';
import { EffortField } from '../sets/EffortField.tsx';
import { EMPTY_SET_FORM } from '../sets/set-form.ts';
import { SetCard } from '../sets/SetCard.tsx';
import { TargetFields } from '../sets/TargetFields.tsx';

function Stopwatch({ timer }: { timer: SetTimer }): ReactNode {
  const seconds = useTimerValue((timeMs) => getTimerSeconds(timer, timeMs));
  return `Set running · ${formatTimer(seconds)}`;
}

function Countdown({ timer, totalSeconds }: { timer: SetTimer; totalSeconds: number }): ReactNode {
  const seconds = useTimerValue((timeMs) => getTimerSeconds(timer, timeMs));
  const isFinished = seconds === totalSeconds;
  return (
    <Column gap={2} justify="center" style={styles.countdown}>
      <Text variant={isFinished ? 'headline' : 'title'} role="timer" align="center" isTabular>
        {isFinished ? 'Time’s up' : formatTimer(totalSeconds - seconds)}
      </Text>
      <ProgressBar
        fraction={seconds / totalSeconds}
        color={isFinished ? colors.green : colors.action}
      />
    </Column>
  );
}

/** Names the effort limit, the rest or, where the form hides them on a short screen, the warm-ups. */
function SetHint({ currentSet: { log, restSeconds } }: { currentSet: CurrentSet }): ReactNode {
  const { exercise, prescription, sets, warmUps } = log;
  const isShortScreen = useIsShortScreen();
  const { limits } = useExerciseSetting(exercise);
  if (isEffortLimited(exercise, prescription)) {
    const cue =
      exercise.measure === 'reps' ? EFFORT_CEILING.instruction : 'Stop while it’s comfortable';
    return (
      <Text variant="smallLabel" color={colors.amber}>
        {cue}
      </Text>
    );
  }
  const hasPendingWarmUps =
    sets.length === 0 && warmUps.length < suggestWarmUps(prescription, limits).length;
  if (isShortScreen && hasPendingWarmUps) return 'Warm-ups are below';
  if (restSeconds > 0) return `Then rest ${formatTimer(restSeconds)}`;
  return prescription.supersetNo ? 'Superset: no rest after' : null;
}

export const CurrentSetCard = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as { currentSet: CurrentSet; setTimer: SetTimer | null },
  render: function Fields({ form, currentSet, setTimer }) {
    const { log, setNo, setCount, kind } = currentSet;
    const { exercise } = log;
    const isShortScreen = useIsShortScreen();
    const countdown = setTimer?.durationSeconds ? (
      <Countdown timer={setTimer} totalSeconds={setTimer.durationSeconds} />
    ) : undefined;
    return (
      <SetCard
        title={kind === 'extra' ? `Set ${setNo} (added)` : `Set ${setNo} of ${setCount}`}
        hint={
          setTimer?.durationSeconds === null ? (
            <Stopwatch timer={setTimer} />
          ) : (
            <SetHint currentSet={currentSet} />
          )
        }
      >
        <TargetFields form={form} exercise={exercise} purpose="set" countdown={countdown} />
        {!isShortScreen && <Divider />}
        <form.AppField name="rpe">{() => <EffortField measure={exercise.measure} />}</form.AppField>
      </SetCard>
    );
  },
});

const styles = StyleSheet.create({
  countdown: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
