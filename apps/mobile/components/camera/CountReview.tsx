import { formatCount } from '@fettle/domain/common';
import {
  buildCameraTestResult,
  type CameraCount,
  type CameraTestResult,
} from '@fettle/domain/pose';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import { colors, spacing } from '../../theme.ts';
import { CameraVerifiedPill } from './CameraVerifiedPill.tsx';
import {
  Button,
  Column,
  ConfirmDialog,
  DetailScreen,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Pill,
  Row,
} from '../ui/index.ts';
import { CountBadge } from './CountBadge.tsx';
import { COUNT_PROBLEM_PROMPTS } from './prompts.ts';

interface CountReviewProps {
  title: string;
  cameraCount: CameraCount;
  isEditable: boolean;
  onSave: (result: CameraTestResult) => unknown;
  onDiscard: () => void;
}

export function CountReview({
  title,
  cameraCount,
  isEditable,
  onSave,
  onDiscard,
}: CountReviewProps): ReactNode {
  const [count, setCount] = useState(cameraCount.count);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const result = buildCameraTestResult(cameraCount, count);
  const problem = cameraCount.problem && COUNT_PROBLEM_PROMPTS[cameraCount.problem];
  const canSave = isEditable || !problem;
  const hasCountToLose = canSave && count > 0;
  useSpokenPrompt(problem?.title ?? `Finished. ${formatCount(cameraCount.count, 'rep')}.`);
  // `onSave` navigates away, which must not be prevented.
  usePreventRemove(hasCountToLose && !isSaving, requestDiscard);

  async function saveResult(): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(result);
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
  }

  function requestDiscard(): void {
    if (hasCountToLose) setIsDiscardOpen(true);
    else onDiscard();
  }

  const footer = problem ? (
    <Row>
      {canSave && <Button label="Save anyway" variant="secondary" flex={1} onPress={saveResult} />}
      <Button label="Try again" flex={1} onPress={onDiscard} />
    </Row>
  ) : (
    <Row>
      <Button label="Try again" variant="secondary" flex={2} onPress={requestDiscard} />
      <Button label="Save result" flex={3} onPress={saveResult} />
    </Row>
  );
  const stepper = (
    <Row>
      <IconButton
        icon="remove"
        label="One fewer"
        shape="square"
        isRepeatable
        isDisabled={count === 0}
        onPress={() => setCount(count - 1)}
      />
      <IconButton
        icon="add"
        label="One more"
        shape="square"
        isRepeatable
        onPress={() => setCount(count + 1)}
      />
    </Row>
  );
  return (
    <DetailScreen title={title} onBack={requestDiscard} footer={footer}>
      {problem && <Notice tone="warning" title={problem.title} message={problem.detail} />}
      <Column align="center" justify="center" gap={spacing.lg} style={styles.result}>
        <CountBadge count={count} color={result.cameraVerified ? colors.green : colors.mutedText} />
        {result.cameraVerified && <CameraVerifiedPill />}
        {count !== cameraCount.count && (
          <Pill icon="pencil" label={`Edited. The camera counted ${cameraCount.count}`} />
        )}
      </Column>
      {isEditable && (
        <ListCard>
          <ListRow
            title="Not quite right?"
            description={problem ? 'Set your own count.' : 'Editing removes the badge.'}
            trailing={stepper}
          />
        </ListCard>
      )}
      {isDiscardOpen && (
        <ConfirmDialog
          title="Discard this count?"
          message="It hasn’t been saved. Rest for a few minutes before you go again."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={onDiscard}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1 },
});
