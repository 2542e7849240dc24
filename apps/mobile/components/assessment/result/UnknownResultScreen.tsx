import { type AssessmentResult, formatResultValue } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { Card, DetailScreen, Notice, Row, Text } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { ResultHeading } from '../ResultHeading.tsx';
import { ScoreFigure } from '../ScoreFigure.tsx';
import { DeleteResultButton } from './DeleteResultButton.tsx';

/** A result whose test, variant or domain only a newer version of the app has. */
export function UnknownResultScreen({ result }: { result: AssessmentResult }): ReactNode {
  const { units } = useProfile();
  return (
    <DetailScreen title="Your result">
      <Card>
        <ResultHeading result={result} />
        <Row justify="space-between">
          <Text variant="title">{formatResultValue(result, units)}</Text>
          <ScoreFigure result={result} />
        </Row>
        <Disclaimer />
      </Card>
      <Notice message="This result was saved with a newer version. Update Fettle to see all of it." />
      <DeleteResultButton result={result} />
    </DetailScreen>
  );
}
