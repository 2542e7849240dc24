import type { LocalDate } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import { formatSessionDate, formatSessionTotals } from '@fettle/domain/workout';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useSessionSetLogs } from '../../hooks/workout/useSessionSetLogs.ts';
import { spacing } from '../../theme.ts';
import { Card, Column, Divider, LoadingState, Text } from '../ui/index.ts';
import { DeleteSessionButton } from './DeleteSessionButton.tsx';
import { SessionLines } from '../workout/SessionLines.tsx';

interface SessionCardProps {
  session: TrainingSession;
  today: LocalDate;
}

export const SessionCard = memo(function SessionCard({
  session,
  today,
}: SessionCardProps): ReactNode {
  const { units } = useProfile();
  const catalog = useCatalog();
  const setLogs = useSessionSetLogs([session]);
  if (!setLogs) return <LoadingState />;

  return (
    <View>
      <Card
        gap={spacing.sm}
        style={styles.card}
        onPress={() => router.navigate(`/history/${session.id}`)}
      >
        <Column style={styles.heading}>
          <Text variant="heading">
            {session.date === today ? 'Today' : formatSessionDate(session.date, today)}
          </Text>
          <Text variant="caption">
            {session.name} · {formatSessionTotals(session, setLogs, units, catalog)}
          </Text>
        </Column>
        <Divider />
        <SessionLines session={session} setLogs={setLogs} />
      </Card>
      <View style={styles.deleteButton}>
        <DeleteSessionButton session={session} setLogs={setLogs} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  heading: { paddingRight: spacing.xxl },
  deleteButton: { position: 'absolute', top: 10, right: spacing.xs },
});
