import {
  buildCheckUpReport,
  type CheckUpSummary,
  describeWellnessProgress,
} from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import { type ReactNode, useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { Button, DetailScreen } from '../../ui/index.ts';
import { DeleteButton } from '../DeleteButton.tsx';
import { openPlan } from '../navigation.ts';
import { RiskPromptCard } from '../RiskPromptCard.tsx';
import { WellnessCard } from '../WellnessCard.tsx';
import { ChangeList } from './ChangeList.tsx';
import { PriorityList } from './PriorityList.tsx';
import { ReportList } from './ReportList.tsx';
import { ShareReportButton } from './ShareReportButton.tsx';

interface ReportScreenProps {
  summary: CheckUpSummary;
  previousSummary: CheckUpSummary | undefined;
  isLatest: boolean;
}

export function ReportScreen({ summary, previousSummary, isLatest }: ReportScreenProps): ReactNode {
  const { store } = useUserSession();
  const results = useRecords('assessmentResults');
  const report = useMemo(
    () => buildCheckUpReport(summary, previousSummary, results),
    [summary, previousSummary, results],
  );
  return (
    <DetailScreen
      title={isLatest ? 'Your check-up' : formatDate(summary.lastResult.takenOn, 'd MMMM yyyy')}
      headerAction={<ShareReportButton report={report} />}
      footer={isLatest && <Button label="See your plan" onPress={openPlan} />}
    >
      <WellnessCard
        overview={report}
        progress={describeWellnessProgress(report)}
        previousScores={report.baseline?.domainScores}
        isCompact
      />
      <RiskPromptCard results={report.results} />
      <ChangeList changes={report.changes} />
      <PriorityList
        title={isLatest ? 'Your next 8 weeks' : 'Your priorities then'}
        results={report.latestResults}
      />
      <ReportList title="Other check-ups" excludedId={summary.record.id} />
      <DeleteButton
        noun="Report"
        message="Its test results stay in your history."
        onDelete={() => store.deleteRecord('checkUps', summary.record)}
      />
    </DetailScreen>
  );
}
