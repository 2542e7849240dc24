import { listCountedEntries, listWorkingSets } from '@fettle/domain/exercise-history';
import { isProgressive } from '@fettle/domain/loads';
import {
  formatPrescription,
  formatSets,
  type SessionExercise,
} from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { colors, spacing } from '../../../theme.ts';
import { DemoVideo } from '../../media/DemoVideo.tsx';
import { Card, Column, Text } from '../../ui/index.ts';

interface ExerciseCardProps {
  prescription: SessionExercise;
  note: string | null | undefined;
}

interface DetailsProps {
  name: string;
  target: string;
  /** `null` for an exercise that does not progress. */
  lastSets: string | null;
}

function Details({ name, target, lastSets }: DetailsProps): ReactNode {
  return (
    <Column gap={spacing.xs} justify="space-between" style={styles.details}>
      <Text variant="headline" role="heading">
        {name}
      </Text>
      <Column>
        <Text variant="overline">Target</Text>
        <Text variant="label">{target}</Text>
      </Column>
      {lastSets !== null && (
        <Column>
          <Text variant="overline">Last time</Text>
          <Text color={colors.mutedText} numberOfLines={2}>
            {lastSets}
          </Text>
        </Column>
      )}
    </Column>
  );
}

/** Includes the note's first line, because a row for it would push the set form off the screen. */
function CompactDetails({
  name,
  target,
  lastSets,
  note,
}: DetailsProps & Pick<ExerciseCardProps, 'note'>): ReactNode {
  return (
    <Column justify="center" style={[styles.details, styles.compactDetails]}>
      <Text variant="heading" role="heading" numberOfLines={note ? 1 : 2}>
        {name}
      </Text>
      <Text variant="smallLabel">{target}</Text>
      {lastSets !== null && (
        <Text variant="caption" numberOfLines={1}>
          Last time: {lastSets.toLowerCase()}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color={colors.blue} numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export function ExerciseCard({ prescription, note }: ExerciseCardProps): ReactNode {
  const { catalog, history, member, today } = useLoadContext();
  const isShortScreen = useIsShortScreen();
  const exercise = catalog.getExercise(prescription.code);
  const [entry] = listCountedEntries(history, exercise.code, today);
  const lastSets = entry
    ? formatSets(exercise, listWorkingSets(entry), member.units)
    : 'Nothing yet';
  const details = {
    name: exercise.name,
    target: formatPrescription(exercise, prescription, member.units),
    lastSets: isProgressive(exercise, prescription.role) ? lastSets : null,
  };
  return (
    <Card gap={0} style={styles.card}>
      {isShortScreen ? <CompactDetails {...details} note={note} /> : <Details {...details} />}
      {!exercise.isOwn && (
        <DemoVideo
          clipCode={exercise.code}
          label={exercise.name}
          style={[styles.video, isShortScreen && styles.smallVideo]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  details: { flex: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
  compactDetails: { paddingVertical: spacing.xs },
  video: {
    width: '50%',
    height: 'auto',
    minHeight: 156,
    borderWidth: 0,
    borderLeftWidth: 1,
    borderColor: colors.fill,
    borderRadius: 0,
  },
  smallVideo: { width: 112, minHeight: 76 },
});
