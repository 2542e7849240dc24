import { formatTimestamp } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { DetailScreen, EmptyState, Notice, SectionHeader, Text } from '../ui/index.ts';
import { RejectedChangeCard } from './RejectedChangeCard.tsx';

export function SyncScreen(): ReactNode {
  const { syncClient } = useUserSession();
  const { hasFailed, lastSyncedAt, rejectedChanges } = useSyncStatus();
  const summary = useSyncSummary();
  const today = useToday();
  return (
    <DetailScreen title="Sync">
      <EmptyState
        {...summary}
        message={
          lastSyncedAt ? `Last synced ${formatTimestamp(lastSyncedAt, today)}` : 'Not synced yet'
        }
        action={{ label: 'Sync now', icon: 'sync', onPress: () => syncClient.runSync() }}
      />
      {hasFailed && (
        <Notice
          tone="warning"
          message="We can’t reach Fettle right now. What you log is saved on this phone, and we keep trying."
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
