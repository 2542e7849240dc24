import { describeScreeningFlags } from '@fettle/domain/profile';
import { listLimitEffects, listStopSigns, type MemberLimits } from '@fettle/domain/screening';
import type { ReactNode } from 'react';
import { colors, spacing } from '../../theme.ts';
import {
  Card,
  Column,
  HexagonBadge,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Sheet,
  Text,
} from '../ui/index.ts';

const EFFECT_ICONS = {
  effort: { name: 'barbell', color: colors.orange },
  exercises: { name: 'body', color: colors.teal },
  tests: { name: 'speedometer', color: colors.pink },
} as const;

function StopSigns({ limits }: { limits: MemberLimits }): ReactNode {
  return (
    <Card gap={spacing.sm}>
      {listStopSigns(limits).map((sign) => (
        <Row key={sign} align="flex-start">
          <Text color={colors.amber} aria-hidden>
            •
          </Text>
          <Column flex={1}>
            <Text>{sign}</Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption">
        Stop and get medical advice. If a sign is severe or doesn’t pass with rest, call emergency
        services.
      </Text>
    </Card>
  );
}

interface AdviceSheetProps {
  limits: MemberLimits;
  footer: ReactNode;
  onClose: () => void;
}

export function AdviceSheet({ limits, footer, onClose }: AdviceSheetProps): ReactNode {
  return (
    <Sheet title="Before you start" onClose={onClose} footer={footer}>
      <Card tint={colors.amber}>
        <Row gap={spacing.md}>
          <HexagonBadge icon="medkit" color={colors.amber} />
          <Column flex={1}>
            <Text variant="heading">
              {limits.isGentleOnly
                ? 'Please see a doctor first'
                : 'Please talk to a health professional'}
            </Text>
          </Column>
        </Row>
        <Text>
          You told us about {describeScreeningFlags(limits.flags)}. Ask your doctor or another
          professional before you take a fitness test or change how you train or eat.
        </Text>
        <Text>
          Fettle’s scores, estimates and plans are educational. They are not medical advice.
        </Text>
      </Card>
      <SectionHeader title="Signs to stop" />
      <StopSigns limits={limits} />
      <SectionHeader title="What changes in Fettle" />
      <ListCard>
        {listLimitEffects(limits).map(({ topic, title, description }) => (
          <ListRow
            key={title}
            leading={<IconTile {...EFFECT_ICONS[topic]} />}
            title={title}
            description={description}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
