import type { BodyScan } from '@fettle/domain/body-scan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { IconTile, ListCard, ListRow, SectionHeader } from '../ui/index.ts';
import { AccuracyCaption, EstimatesCard } from './EstimatesCard.tsx';
import { ScanIntroduction } from './ScanIntroduction.tsx';
import { ScanTrendCard } from './ScanTrendCard.tsx';

/** Everything above the history list. `scans` are oldest first. */
export function ScanSummary({ scans }: { scans: readonly BodyScan[] }): ReactNode {
  const latest = scans.at(-1);
  if (!latest) return <ScanIntroduction />;
  return (
    <>
      <EstimatesCard title="Latest scan" estimates={latest} previous={scans.at(-2)} />
      <ListCard>
        <ListRow
          leading={<IconTile name="scale" color={colors.teal} />}
          title="Score this waist"
          description="In the body composition test"
          onPress={() => router.navigate(`/tests/waistToHeightRatio?waistCm=${latest.waistCm}`)}
        />
      </ListCard>
      {scans.length > 1 && <ScanTrendCard scans={scans} />}
      <AccuracyCaption />
      <SectionHeader title="History" />
    </>
  );
}
