import { formatTimestamp, type LocalDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { type SyncStatus, useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { DetailScreen, EmptyState, Notice, SectionHeader, Text } from '../ui/index.ts';
import { RejectedChangeCard } from './RejectedChangeCard.tsx';
import { useSyncSummary } from './useSyncSummary.ts';

const UNREACHABLE_MESSAGE =
  'We can’t reach Fettle right now. What you log is saved on this phone, and we keep trying.';
const STORAGE_FULL_MESSAGE =
  'What you log now is saved on this phone only. To make room, export your data, then delete old workouts or food entries.';

function describeLastSync(
  { lastSyncedAt, needsReconciliation }: SyncStatus,
  today: LocalDate,
): string {
  if (needsReconciliation) return 'We’re comparing this phone with your account.';
  return lastSyncedAt ? `Last synced ${formatTimestamp(lastSyncedAt, today)}` : 'Not synced yet';
}

export function SyncScreen(): ReactNode {
  const { syncClient } = useUserSession();
  const status = useSyncStatus();
  const { hasFailed, isStorageFull, rejectedChanges } = status;
  const summary = useSyncSummary();
  const today = useToday();
  return (
    <DetailScreen title="Sync">
      <EmptyState
        {...summary}
        message={describeLastSync(status, today)}
        action={{ label: 'Sync now', icon: 'sync', onPress: () => syncClient.runSync() }}
      />
      {hasFailed && (
        <Notice
          tone="warning"
          message={isStorageFull ? STORAGE_FULL_MESSAGE : UNREACHABLE_MESSAGE}
        />
      )}
      {rejectedChanges.length > 0 && (
        <>
          <SectionHeader title="Couldn’t sync" />
          <Text color={colors.mutedText}>
            What’s listed here is only on this phone. Try again, or discard it and enter it afresh.
          </Text>
        </>
      )}
      {rejectedChanges.map((rejected, index) => (
        <RejectedChangeCard key={index} rejected={rejected} />
      ))}
    </DetailScreen>
  );
}
