import { formatLoad, formatSet } from '@fettle/domain/training-records';
import { type CurrentSet, findSetOffer } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { colors, spacing } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { Button, Card, Column, Divider, Row, Text } from '../../ui/index.ts';
import { CHANGE_COLORS, ChangePill } from '../ChangePill.tsx';

const OFFER_MESSAGES = { up: 'That was easy.', down: 'That was tough.' };

interface UpNextCardProps {
  workout: ActiveWorkout;
  nextSet: CurrentSet;
}

/** The set after the rest, and an offer to make it heavier or lighter. */
export function UpNextCard({ workout, nextSet }: UpNextCardProps): ReactNode {
  const { units } = useProfile();
  const { lastSet, session } = workout;
  const { exercise, prescription, sets } = nextSet.log;
  const offer = lastSet && findSetOffer(nextSet, lastSet, session.intensity);
  return (
    <Card gap={6} style={styles.card}>
      <Row gap={spacing.md}>
        <Poster clipCode={exercise.code} size={56} />
        <Column flex={1}>
          <Text variant="overline">
            Up next · Set {nextSet.setNo} of {nextSet.setCount}
          </Text>
          <Text variant="heading">{exercise.name}</Text>
          <Row style={styles.target}>
            <Text color={colors.mutedText}>{formatSet(exercise, nextSet.prefill, units)}</Text>
            {sets.length === 0 && <ChangePill prescription={prescription} />}
          </Row>
        </Column>
      </Row>
      {offer && (
        <>
          <Divider />
          <Row justify="space-between">
            <Text variant="label" color={CHANGE_COLORS[offer.direction]}>
              {OFFER_MESSAGES[offer.direction]}
            </Text>
            <Button
              label={`Try ${formatLoad(offer.kg, units)}`}
              variant="secondary"
              size="small"
              onPress={() => workout.acceptOffer(offer)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  target: { flexWrap: 'wrap' },
});
