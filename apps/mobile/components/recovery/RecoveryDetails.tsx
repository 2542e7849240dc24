import { formatTimestamp } from '@fettle/domain/common';
import { describeMissingData } from '@fettle/domain/recovery';
import type { ReactNode } from 'react';
import type { RecoveryStatus } from '../../hooks/recovery/useRecovery.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors } from '../../theme.ts';
import { EmptyState, ErrorState, LoadingState, Notice, SectionHeader, Text } from '../ui/index.ts';
import { RecoveryPartCard } from './RecoveryPartCard.tsx';
import { RecoveryScoreCard } from './RecoveryScoreCard.tsx';

export function RecoveryDetails({ status }: { status: RecoveryStatus }): ReactNode {
  const { name, openSettings } = useServices().healthStore;
  const today = useToday();
  const { recovery, parts, readAt, hasReadFailed, refreshRecovery } = status;

  if (hasReadFailed && !recovery) {
    return <ErrorState message={`Fettle couldn’t read ${name}.`} onRetry={refreshRecovery} />;
  }
  if (readAt === null) return <LoadingState label={`Reading ${name}`} />;

  return (
    <>
      {hasReadFailed && (
        <Notice
          tone="warning"
          message={`Fettle couldn’t read ${name} just now. Pull down to try again.`}
        />
      )}
      {recovery ? (
        <RecoveryScoreCard score={recovery.score} intensity={recovery.intensity} />
      ) : (
        <EmptyState
          icon="moon"
          color={colors.violet}
          title="No recovery score today"
          message={`${describeMissingData(parts)}\n\nWear your watch or tracker to sleep, and let Fettle read it. Until then, your last rated workout sets the intensity.`}
          action={{ label: `Open ${name}`, onPress: openSettings }}
        />
      )}
      <SectionHeader title="Your readings" hint={`Updated ${formatTimestamp(readAt, today)}`} />
      {parts.map((part) => (
        <RecoveryPartCard key={part.metric} part={part} />
      ))}
      <Text variant="caption">
        Sleep makes up 40% of the score, and each heart reading 30%. A missing reading is left out.
        ‘Usual’ is the middle of your last 14 days, and starts again for heart readings from a new
        device. This is a wellness estimate, not a diagnosis.
      </Text>
    </>
  );
}
