import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/assessment/NotFoundScreen.tsx';
import { ReportScreen } from '../../../components/assessment/report/ReportScreen.tsx';
import { useCheckUpSummaries } from '../../../hooks/assessment/useCheckUpSummaries.ts';

export default function CheckUpReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summaries = useCheckUpSummaries();
  const index = summaries.findIndex(({ record }) => record.id === id);
  const summary = summaries[index];
  if (!summary) {
    return (
      <NotFoundScreen
        screenTitle="Your check-up"
        title="This report isn’t here"
        message="It has been deleted, or hasn’t synced to this phone yet."
      />
    );
  }
  return (
    <ReportScreen
      key={id}
      summary={summary}
      previousSummary={summaries[index - 1]}
      isLatest={index === summaries.length - 1}
    />
  );
}
