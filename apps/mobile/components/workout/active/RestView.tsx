import { formatTimer } from '@fettle/domain/common';
import { formatSet, type SetLog } from '@fettle/domain/training-records';
import type { CurrentSet, Rest } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { colors, spacing } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { Card, Column, ProgressRing, Row, Text } from '../../ui/index.ts';
import { ChangePill } from '../ChangePill.tsx';
import { LastSetCard } from './LastSetCard.tsx';

function RestRing({ rest }: { rest: Rest }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const seconds = useTimerValue((timeMs) =>
    Math.max(0, Math.ceil((rest.endsAtMs - timeMs) / 1000)),
  );
  return (
    <ProgressRing
      fraction={seconds / rest.durationSeconds}
      size={isShortScreen ? 180 : 248}
      strokeWidth={12}
      color={colors.blue}
    >
      <Text variant="overline" color={colors.blue}>
        Rest
      </Text>
      <Text
        variant="display"
        role="timer"
        isTabular
        allowFontScaling={false}
        style={!isShortScreen && styles.largeTime}
      >
        {formatTimer(seconds)}
      </Text>
      <Text variant="caption">of {formatTimer(rest.durationSeconds)}</Text>
    </ProgressRing>
  );
}

function UpNextCard({ nextSet }: { nextSet: CurrentSet }): ReactNode {
  const { units } = useProfile();
  const isShortScreen = useIsShortScreen();
  const { exercise, prescription, sets } = nextSet.log;
  return (
    <Card style={styles.upNext}>
      <Poster clipCode={exercise.code} size={isShortScreen ? 72 : 84} />
      <Column flex={1} gap={2}>
        <Text variant="overline">
          Up next · Set {nextSet.setNo} of {nextSet.setCount}
        </Text>
        <Text variant={isShortScreen ? 'heading' : 'headline'}>{exercise.name}</Text>
        <Row style={styles.target}>
          <Text color={colors.mutedText}>{formatSet(exercise, nextSet.prefill, units)}</Text>
          {sets.length === 0 && <ChangePill prescription={prescription} />}
        </Row>
      </Column>
    </Card>
  );
}

interface RestViewProps {
  workout: ActiveWorkout;
  rest: Rest;
  nextSet: CurrentSet;
  onEditSet: (set: SetLog) => void;
}

export function RestView({ workout, rest, nextSet, onEditSet }: RestViewProps): ReactNode {
  return (
    <>
      <Column align="center" justify="center" style={styles.ring}>
        <RestRing rest={rest} />
      </Column>
      <UpNextCard nextSet={nextSet} />
      <LastSetCard workout={workout} onEditSet={onEditSet} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1 },
  largeTime: { fontSize: 72, lineHeight: 80 },
  upNext: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  target: { flexWrap: 'wrap' },
});
