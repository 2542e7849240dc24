import {
  describeTestOffer,
  findDomainScreeningReason,
  type FitnessDomain,
  listTestOffers,
  UNSCORED_EXPLANATIONS,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { getTestClipCode } from '../../media/clips.ts';
import { Poster } from '../../media/Poster.tsx';
import { IconCaption, ListCard, ListRow, Notice, SectionHeader } from '../../ui/index.ts';
import { openTest } from '../navigation.ts';

/** The tests of `domain` that the user is offered, and the reason for each one that is left out. */
export function TestList({ domain }: { domain: FitnessDomain }): ReactNode {
  const member = useAssessedMember();
  const offers = listTestOffers(domain, member);
  const unscoredReason = findDomainScreeningReason(domain, member);
  return (
    <>
      <SectionHeader title="Tests" />
      {unscoredReason && <Notice message={UNSCORED_EXPLANATIONS[unscoredReason]} />}
      <ListCard>
        {offers.map(
          ({ test, protocols: [protocol] }) =>
            protocol && (
              <ListRow
                key={test.code}
                leading={
                  <Poster clipCode={getTestClipCode(test.code, protocol.variant)} size={52} />
                }
                title={test.name}
                description={describeTestOffer(test, protocol, member)}
                onPress={() => openTest(test.code)}
              />
            ),
        )}
      </ListCard>
      {offers.map(
        ({ test, exclusion }) =>
          exclusion !== null && (
            <IconCaption
              key={test.code}
              icon="eye-off-outline"
              text={`${test.name}: ${exclusion}`}
            />
          ),
      )}
    </>
  );
}
