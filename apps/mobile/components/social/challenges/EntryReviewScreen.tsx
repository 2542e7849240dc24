import { formatTestValue } from '@fettle/domain/assessment';
import {
  type ChallengeEntryRequest,
  type ChallengeView,
  getDefaultBoard,
} from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResultQueue } from '../../../hooks/social/useResultQueue.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, spacing } from '../../../theme.ts';
import { CameraVerifiedPill } from '../../camera/CameraVerifiedPill.tsx';
import { useUnsavedChangesGuard } from '../../form/index.ts';
import {
  Button,
  Card,
  DetailScreen,
  HexagonBadge,
  ListCard,
  Notice,
  Pill,
  SwitchRow,
  Text,
} from '../../ui/index.ts';

interface EntryReviewScreenProps {
  challenge: ChallengeView;
  entry: ChallengeEntryRequest;
  onChange: (entry: ChallengeEntryRequest) => void;
}

export function EntryReviewScreen({
  challenge,
  entry,
  onChange,
}: EntryReviewScreenProps): ReactNode {
  const { enqueueResult } = useResultQueue();
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(true);
  const formattedValue = formatTestValue(challenge.testCode, entry.value, useProfile().units);

  async function submitEntry(): Promise<void> {
    await enqueueResult({
      id: entry.id,
      label: `${formattedValue} in ${challenge.name}`,
      submission: { type: 'entry', challengeId: challenge.id, entry },
    });
    leaveScreen(() => router.dismissTo(`/challenges/${challenge.id}`));
  }

  return (
    <DetailScreen
      title="Your entry"
      footer={
        <Button
          label={entry.shared ? 'Submit and share' : 'Submit privately'}
          onPress={submitEntry}
        />
      }
    >
      <Card style={styles.result}>
        <HexagonBadge icon="trophy" color={colors.amber} size={72} />
        <Text variant="overline" align="center">
          {challenge.name}
        </Text>
        <Text variant="figure" align="center">
          {formattedValue}
        </Text>
        {entry.cameraVerified ? <CameraVerifiedPill /> : <Pill label="Typed in" icon="create" />}
      </Card>
      <ListCard>
        <SwitchRow
          title="Show in the rankings"
          description={
            entry.shared
              ? `Everyone in ${challenge.groupName} sees your name and this result.`
              : 'For now, only you can see this entry. You can share it later.'
          }
          value={entry.shared}
          onChange={(shared) => onChange({ ...entry, shared })}
        />
      </ListCard>
      {!entry.cameraVerified && getDefaultBoard(challenge.testCode) === 'verified' && (
        <Notice message="A typed result ranks under “All entries”. Count with the camera to join the verified board." />
      )}
      {discardDialog}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', paddingVertical: spacing.xxl },
});
