import type { PlanChange } from '@fettle/domain/planning';
import { Fragment, type ReactNode } from 'react';
import { Card, Divider, SectionHeader, Text } from '../ui/index.ts';

export function PlanChanges({ changes }: { changes: readonly PlanChange[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeader title="New this week" />
      <Card>
        {changes.map(({ topic, reason }, index) => (
          <Fragment key={topic}>
            {index > 0 && <Divider />}
            <Text>{reason}</Text>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
