import type { ReactNode } from 'react';
import { useHealthLink } from '../../hooks/recovery/useHealthLink.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, spacing } from '../../theme.ts';
import {
  Button,
  Column,
  DetailScreen,
  HexagonBadge,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Text,
} from '../ui/index.ts';
import { METRIC_APPEARANCES } from './appearance.ts';
import { HealthAccessNotice } from './HealthAccessNotice.tsx';

/** The Recovery screen before health data is linked. */
export function HealthIntroduction(): ReactNode {
  const { healthStore } = useServices();
  const { access, linkHealth } = useHealthLink();
  const footer = (
    <Column>
      <HealthAccessNotice access={access} />
      <Button label="Connect health data" onPress={linkHealth} />
    </Column>
  );
  return (
    <DetailScreen title="Recovery" footer={footer}>
      <Column gap={spacing.gutter}>
        <Column align="center" gap={spacing.sm}>
          <HexagonBadge icon="pulse" color={colors.green} size={80} />
          <Text variant="title" role="heading" align="center">
            Train to your recovery
          </Text>
          <Text color={colors.mutedText} align="center">
            With {healthStore.name}, last night sets today’s intensity. Without it, your last
            workout’s effort decides.
          </Text>
        </Column>
        <ListCard>
          {Object.values(METRIC_APPEARANCES).map(({ title, description, icon, color }) => (
            <ListRow
              key={title}
              title={title}
              description={description}
              leading={<IconTile name={icon} color={color} />}
            />
          ))}
        </ListCard>
      </Column>
      <Notice
        tone="success"
        icon="lock-closed"
        message="Fettle only reads these three. They never leave this phone and are never used for advertising."
      />
    </DetailScreen>
  );
}
