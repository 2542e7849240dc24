import {
  type CheckUpStep,
  FITNESS_DOMAIN_LABELS,
  formatResultValue,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { ListRow, Pill } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';
import { openArea, openResult } from '../navigation.ts';
import { ScoreFigure } from '../ScoreFigure.tsx';

const OMISSION_DESCRIPTIONS = {
  skipped: 'Skipped',
  unavailable: 'Left out because of your health answers',
};

interface CheckUpStepRowProps {
  step: CheckUpStep;
  isNext: boolean;
  /** Before the start the row is not a link, because a result would not count yet. */
  isStarted: boolean;
}

export function CheckUpStepRow({ step, isNext, isStarted }: CheckUpStepRowProps): ReactNode {
  const { units } = useProfile();
  const rowProps = {
    title: FITNESS_DOMAIN_LABELS[step.domain],
    leading: <DomainIcon domain={step.domain} />,
  };

  if (step.state === 'done') {
    const { result } = step;
    return (
      <ListRow
        {...rowProps}
        description={formatResultValue(result, units)}
        trailing={<ScoreFigure result={result} />}
        onPress={() => openResult(result.id)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      description={step.state === 'pending' ? step.test.name : OMISSION_DESCRIPTIONS[step.state]}
      trailing={isNext && <Pill label="Next" color={colors.orange} />}
      onPress={isStarted ? () => openArea(step.domain) : undefined}
    />
  );
}
