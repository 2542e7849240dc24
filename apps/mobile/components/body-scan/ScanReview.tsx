import { type BodyEstimates, sortScans } from '@fettle/domain/body-scan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useUnsavedChangesGuard } from '../form/index.ts';
import { Button, DetailScreen, Notice, Row } from '../ui/index.ts';
import { AccuracyCaption, EstimatesCard } from './EstimatesCard.tsx';

interface ScanReviewProps {
  estimates: BodyEstimates;
  onRetake: () => void;
}

export function ScanReview({ estimates, onRetake }: ScanReviewProps): ReactNode {
  const { clock, generateId } = useServices();
  const { store } = useUserSession();
  const previous = sortScans(useRecords('bodyScans')).at(-1);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(true);
  useSpokenPrompt('Scan complete.');

  async function saveScan(): Promise<void> {
    const at = clock.getCurrentTime().toISOString();
    await store.saveRecord('bodyScans', { ...estimates, id: generateId(), at });
    leaveScreen(() => router.dismissTo('/body-scan'));
  }

  const footer = (
    <Row>
      <Button label="Retake" variant="secondary" flex={2} onPress={onRetake} />
      <Button label="Save scan" flex={3} onPress={saveScan} />
    </Row>
  );
  return (
    <DetailScreen title="New scan" footer={footer}>
      <EstimatesCard title="Your estimates" estimates={estimates} previous={previous} />
      <Notice
        tone="success"
        icon="lock-closed"
        title="Photos deleted"
        message="Only these four numbers are saved."
      />
      <AccuracyCaption />
      {discardDialog}
    </DetailScreen>
  );
}
