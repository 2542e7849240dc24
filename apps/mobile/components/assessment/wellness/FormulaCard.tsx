import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { Card, Divider, NumberedSteps, SectionHeader, Text } from '../../ui/index.ts';

const FORMULA_STEPS = [
  { title: 'We average your scores', detail: 'The latest one in each area.' },
  { title: 'We compare that with 50', detail: 'That’s typical for your age and sex.' },
  {
    title: 'Each point is 0.3 years',
    detail: 'Above 50 takes years off and below adds them, up to 15 either way.',
  },
];

export function FormulaCard(): ReactNode {
  return (
    <>
      <SectionHeader title="How it works" />
      <Card>
        <NumberedSteps steps={FORMULA_STEPS} color={colors.orange} />
        <Divider />
        <Text variant="caption">
          It sums up your fitness tests so that you can follow your progress. It doesn’t measure how
          your body is ageing or predict your health.
        </Text>
      </Card>
    </>
  );
}
