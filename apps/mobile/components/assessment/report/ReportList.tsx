import { formatCount, formatDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useCheckUpSummaries } from '../../../hooks/assessment/useCheckUpSummaries.ts';
import { ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { openCheckUpReport } from '../navigation.ts';

const PAGE_SIZE = 6;

/** Links to the check-up reports, newest first. */
export function ReportList({
  title,
  excludedId,
}: {
  title: string;
  excludedId?: string;
}): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const summaries = useCheckUpSummaries().filter(({ record }) => record.id !== excludedId);
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {summaries
          .slice(-rowCount)
          .reverse()
          .map(({ record, results, lastResult }) => (
            <ListRow
              key={record.id}
              title={formatDate(lastResult.takenOn, 'd MMMM yyyy')}
              description={`${formatCount(results.length, 'area')} tested`}
              onPress={() => openCheckUpReport(record.id)}
            />
          ))}
        {summaries.length > rowCount && (
          <ListRow title="Show earlier ones" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </ListCard>
    </>
  );
}
