import type { ReactNode } from 'react';
import { useHealthLink } from '../../hooks/recovery/useHealthLink.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors } from '../../theme.ts';
import { IconTile, SwitchRow } from '../ui/index.ts';
import { HealthAccessNotice } from './HealthAccessNotice.tsx';

export function HealthSettings(): ReactNode {
  const { healthStore } = useServices();
  const { isLinked, access, linkHealth, unlinkHealth } = useHealthLink();
  return (
    <>
      <SwitchRow
        title={healthStore.name}
        description={
          isLinked
            ? 'Stays on this phone. Turn off to erase Fettle’s copy.'
            : 'Let your sleep and heart rate set the day’s intensity.'
        }
        leading={<IconTile name="pulse" color={colors.green} />}
        value={isLinked}
        onChange={isLinked ? unlinkHealth : linkHealth}
      />
      <HealthAccessNotice access={access} />
    </>
  );
}
