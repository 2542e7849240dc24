import { type AssessmentOverview, FITNESS_DOMAIN_LABELS } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { IconTile, ListRow } from '../ui/index.ts';
import { DomainIcon } from './DomainIcon.tsx';
import { openTest } from './navigation.ts';

/** The suggested next test, or the date of the next retest. */
export function SuggestionRow({ overview }: { overview: AssessmentOverview }): ReactNode {
  const { suggestion, nextRetestOn } = overview;
  const test = suggestion?.preferredTest;
  if (!test) {
    return (
      <ListRow
        leading={<IconTile name="checkmark-circle" color={colors.green} />}
        title="You’re up to date"
        description={nextRetestOn && `Next retest from ${formatDate(nextRetestOn, 'd MMMM')}`}
      />
    );
  }
  const area = FITNESS_DOMAIN_LABELS[test.domain].toLowerCase();
  return (
    <ListRow
      leading={<DomainIcon domain={test.domain} />}
      title={suggestion.isRetestDue ? `Time to retest your ${area}` : `Test your ${area}`}
      description={test.name}
      onPress={() => openTest(test.code)}
    />
  );
}
