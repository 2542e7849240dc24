import {
  computeDomainStatus,
  FITNESS_DOMAIN_LABELS,
  type FitnessDomain,
  listScoreHistory,
  sortResultsByTime,
} from '@fettle/domain/assessment';
import { type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { spacing } from '../../../theme.ts';
import { Card, Column, DetailScreen, Divider, SectionHeader } from '../../ui/index.ts';
import { RiskPromptCard } from '../RiskPromptCard.tsx';
import { ScoreHistoryChart } from '../ScoreHistoryChart.tsx';
import { StartTestButton } from '../StartTestButton.tsx';
import { AreaSummary } from './AreaSummary.tsx';
import { ResultRow } from './ResultRow.tsx';
import { TestList } from './TestList.tsx';

/** The score, the tests and the result history of one domain. */
export function AreaScreen({ domain }: { domain: FitnessDomain }): ReactNode {
  const allResults = useRecords('assessmentResults');
  const today = useToday();
  const results = useMemo(
    () => sortResultsByTime(allResults.filter((result) => result.domain === domain)),
    [allResults, domain],
  );
  const status = computeDomainStatus(domain, results, useAssessedMember(), today);
  const { preferredTest } = status;
  const name = FITNESS_DOMAIN_LABELS[domain];
  const scores = listScoreHistory(results);

  const header = (
    <Column gap={spacing.md}>
      <AreaSummary status={status} />
      <RiskPromptCard results={results.slice(-1)} />
      <TestList domain={domain} />
      {results.length > 0 && <SectionHeader title="History" />}
      {scores.length > 1 && (
        <Card>
          <ScoreHistoryChart title={`${name} score over time`} history={scores} domain={domain} />
        </Card>
      )}
    </Column>
  );

  return (
    <DetailScreen
      title={name}
      isScrollable={false}
      footer={preferredTest && <StartTestButton test={preferredTest} />}
    >
      <FlatList
        data={[...results].reverse()}
        keyExtractor={(result) => result.id}
        renderItem={({ item }) => <ResultRow result={item} today={today} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  header: { marginBottom: spacing.xs },
});
