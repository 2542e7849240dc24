import type { DomainStatus, FitnessDomain } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { domainStyles } from '../../../theme.ts';
import { Card, EmptyState, IconCaption, Notice } from '../../ui/index.ts';
import { openResult } from '../navigation.ts';
import { PregnancyNote } from '../PregnancyNote.tsx';
import { ResultHeading } from '../ResultHeading.tsx';
import { ScoreSummary } from '../ScoreSummary.tsx';
import { TargetFooter } from '../TargetFooter.tsx';

const DOMAIN_DESCRIPTIONS: Record<FitnessDomain, string> = {
  strength: 'See how much force your muscles give, and for how long.',
  cardio: 'See how well your heart and lungs keep up with you.',
  flexibility: 'See how freely your back, legs and ankles move.',
  balance: 'See how steady you are on your feet.',
  bodyComposition: 'See how your waist or weight relates to your height.',
  functional: 'See how easily you manage everyday moves, like getting out of a chair.',
};

export function AreaSummary({ status }: { status: DomainStatus }): ReactNode {
  const { domain, scoredResult, retestOn, isRetestDue } = status;
  if (!scoredResult) {
    return (
      <EmptyState
        {...domainStyles[domain]}
        title="No score yet"
        message={DOMAIN_DESCRIPTIONS[domain]}
      />
    );
  }
  return (
    <>
      <Card onPress={() => openResult(scoredResult.id)}>
        <ResultHeading result={scoredResult} />
        <ScoreSummary result={scoredResult} />
        <TargetFooter result={scoredResult} />
      </Card>
      <PregnancyNote results={[scoredResult]} />
      {isRetestDue && (
        <Notice
          tone="warning"
          icon="time"
          title="Time to retest"
          message="It’s been 8 weeks or more, long enough for your score to have moved."
        />
      )}
      {!isRetestDue && retestOn !== null && (
        <IconCaption
          icon="calendar-outline"
          text={`Retest from ${formatDate(retestOn, 'd MMMM')}, or whenever you like.`}
        />
      )}
    </>
  );
}
