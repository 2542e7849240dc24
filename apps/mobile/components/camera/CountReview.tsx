import { formatCount } from '@fettle/domain/common';
import { buildCameraTestResult, type CameraTestResult } from '@fettle/domain/pose';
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
  Pill,
  Row,
} from '../ui/index.ts';
import { CountBadge } from './CountBadge.tsx';

interface CountReviewProps {
  title: string;
  cameraCount: number;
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
  const [count, setCount] = useState(cameraCount);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const result = buildCameraTestResult(cameraCount, count);
  useSpokenPrompt(`Finished. ${formatCount(cameraCount, 'rep')}.`);
  // `onSave` navigates away, which must not be prevented.
  usePreventRemove(!isSaving, openDiscardDialog);

  async function saveResult(): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(result);
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
  }

  function openDiscardDialog(): void {
    setIsDiscardOpen(true);
  }

  const footer = (
    <Row>
      <Button label="Try again" variant="secondary" flex={2} onPress={openDiscardDialog} />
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
    <DetailScreen title={title} onBack={openDiscardDialog} footer={footer}>
      <Column align="center" justify="center" gap={spacing.lg} style={styles.result}>
        <CountBadge count={count} color={result.cameraVerified ? colors.green : colors.mutedText} />
        {result.cameraVerified ? (
          <CameraVerifiedPill />
        ) : (
          <Pill icon="pencil" label={`Edited. The camera counted ${cameraCount}`} />
        )}
      </Column>
      {isEditable && (
        <ListCard>
          <ListRow
            title="Not quite right?"
            description="Editing removes the badge."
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
