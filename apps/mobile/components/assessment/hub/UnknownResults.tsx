import { hasKnownDomain, sortResultsByTime } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { ListCard, SectionHeader } from '../../ui/index.ts';
import { ResultRow } from '../area/ResultRow.tsx';

/** The results in domains that only a newer version of the app has. No area screen lists them. */
export function UnknownResults(): ReactNode {
  const today = useToday();
  const results = useRecords('assessmentResults').filter((result) => !hasKnownDomain(result));
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeader title="Other results" hint="From a newer version" />
      <ListCard>
        {sortResultsByTime(results)
          .reverse()
          .map((result) => (
            <ResultRow key={result.id} result={result} today={today} />
          ))}
      </ListCard>
    </>
  );
}
