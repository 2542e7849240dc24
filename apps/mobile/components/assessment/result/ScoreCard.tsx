import { findResultPrompt, listScoreNotes, type ScoredResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { Card, IconCaption } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { ResultHeading } from '../ResultHeading.tsx';
import { ScoreSummary } from '../ScoreSummary.tsx';
import { TargetFooter } from '../TargetFooter.tsx';
import { DistributionCurve } from './DistributionCurve.tsx';

/** With a risk prompt the curve is omitted, because a rank among peers is then no reassurance. */
export function ScoreCard({ result }: { result: ScoredResult }): ReactNode {
  return (
    <Card>
      <ResultHeading result={result} />
      <ScoreSummary result={result} />
      {findResultPrompt(result) ? (
        <Disclaimer />
      ) : (
        <DistributionCurve result={result} markerLabel="You" />
      )}
      {listScoreNotes(result).map((note) => (
        <IconCaption key={note} icon="information-circle-outline" text={note} />
      ))}
      <TargetFooter result={result} />
    </Card>
  );
}
