import { type AssessmentResult, formatTestValue } from '@fettle/domain/assessment';
import { type ChallengeView, getDefaultBoard } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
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
  result: AssessmentResult;
}

export function EntryReviewScreen({ challenge, result }: EntryReviewScreenProps): ReactNode {
  const { id, rawValue, cameraVerified, takenAt } = result;
  const { units, sharesEntriesByDefault } = useProfile();
  const [shared, setShared] = useState(sharesEntriesByDefault);
  const { enqueueResult } = useResultQueue();
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(true);
  const formattedValue = formatTestValue(challenge.testCode, rawValue, units);

  async function submitEntry(): Promise<void> {
    const entry = { id, value: rawValue, cameraVerified, shared, recordedAt: takenAt };
    await enqueueResult({
      id,
      label: `${formattedValue} in ${challenge.name}`,
      submission: { type: 'entry', challengeId: challenge.id, entry },
      assessmentResult: result,
    });
    leaveScreen(() => router.dismissTo(`/challenges/${challenge.id}`));
  }

  return (
    <DetailScreen
      title="Your entry"
      footer={
        <Button label={shared ? 'Submit and share' : 'Submit privately'} onPress={submitEntry} />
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
        {cameraVerified ? <CameraVerifiedPill /> : <Pill label="Typed in" icon="create" />}
      </Card>
      <ListCard>
        <SwitchRow
          title="Show in the rankings"
          description={
            shared
              ? `Everyone in ${challenge.groupName} sees your name and this result.`
              : 'For now, only you can see this entry. You can share it later.'
          }
          value={shared}
          onChange={setShared}
        />
      </ListCard>
      {!cameraVerified && getDefaultBoard(challenge.testCode) === 'verified' && (
        <Notice message="A typed result ranks under “All entries”. Count with the camera to join the verified board." />
      )}
      {discardDialog}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', paddingVertical: spacing.xxl },
});
