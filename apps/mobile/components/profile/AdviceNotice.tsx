import {
  describeScreeningFlags,
  listScreeningFlags,
  type ScreeningFlag,
} from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import {
  Button,
  Card,
  HexagonBadge,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  Sheet,
  Text,
} from '../ui/index.ts';

/** Shown only to a user with a screening flag. `effect` says what the flag changes on this screen. */
export function AdviceBanner({ effect }: { effect: string }): ReactNode {
  const flags = listScreeningFlags(useProfile());
  if (flags.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="medkit"
      title="Check with a health professional"
      message={`You told us about ${describeScreeningFlags(flags)}. ${effect}`}
    />
  );
}

interface AdviceSheetProps {
  flags: readonly ScreeningFlag[];
  onAcknowledge: () => unknown;
  onClose: () => void;
}

export function AdviceSheet({ flags, onAcknowledge, onClose }: AdviceSheetProps): ReactNode {
  return (
    <Sheet
      title="Before you start"
      onClose={onClose}
      footer={<Button label="I understand" onPress={onAcknowledge} />}
    >
      <Card tint={colors.amber}>
        <HexagonBadge icon="medkit" color={colors.amber} />
        <Text variant="heading">Please talk to a health professional</Text>
        <Text>
          You told us about {describeScreeningFlags(flags)}. Ask your doctor or another professional
          before you take a fitness test or change how you train or eat.
        </Text>
        <Text>
          Fettle’s scores, estimates and plans are educational. They are not medical advice.
        </Text>
      </Card>
      <SectionHeader title="What changes in Fettle" />
      <ListCard>
        <ListRow
          leading={<IconTile name="barbell" />}
          title="Gentler workouts"
          description="Never above moderate intensity, with lighter lifts"
        />
        <ListRow
          leading={<IconTile name="speedometer" color={colors.pink} />}
          title="Fewer all-out tests"
          description="Tests that may not suit you are left out"
        />
      </ListCard>
    </Sheet>
  );
}
