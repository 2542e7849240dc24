import type { ReactNode } from 'react';
import { HealthIntroduction } from '../../components/recovery/HealthIntroduction.tsx';
import { HealthSettings } from '../../components/recovery/HealthSettings.tsx';
import { RecoveryDetails } from '../../components/recovery/RecoveryDetails.tsx';
import { DetailScreen, ListCard } from '../../components/ui/index.ts';
import { useRecovery } from '../../hooks/recovery/useRecovery.ts';

export default function RecoveryRoute(): ReactNode {
  const status = useRecovery();
  if (!status.isLinked) return <HealthIntroduction />;
  return (
    <DetailScreen title="Recovery" onRefresh={status.refreshRecovery}>
      <RecoveryDetails status={status} />
      <ListCard>
        <HealthSettings />
      </ListCard>
    </DetailScreen>
  );
}
