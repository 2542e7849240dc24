import {
  type AssessmentOverview,
  findLargestGain,
  FITNESS_DOMAIN_LABELS,
  formatWellnessYears,
  getFitnessTest,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListRow, SectionHeader } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';
import { openArea } from '../navigation.ts';
import { TargetFooter } from '../TargetFooter.tsx';

export function LargestGainCard({ overview }: { overview: AssessmentOverview }): ReactNode {
  const gain = findLargestGain(overview);
  if (!gain) return null;
  const { result, yearsPerTenPoints } = gain;
  return (
    <>
      <SectionHeader title="Most to gain" />
      <Card gap={0} style={styles.card}>
        <ListRow
          leading={<DomainIcon domain={result.domain} />}
          title={`${FITNESS_DOMAIN_LABELS[result.domain]} · ${getFitnessTest(result.testCode).name}`}
          description={`Every 10 points here take about ${formatWellnessYears(yearsPerTenPoints)} off your estimate.`}
          onPress={() => openArea(result.domain)}
        />
        <TargetFooter result={result} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
});
