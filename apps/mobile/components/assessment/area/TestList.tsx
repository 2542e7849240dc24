import {
  describeBenchPressSet,
  describeTestOffer,
  findDomainScreeningReason,
  type FitnessDomain,
  listExclusionNotes,
  listTestOffers,
  type TestOffer,
  UNSCORED_EXPLANATIONS,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useBenchPressSet } from '../../../hooks/assessment/useBenchPressSet.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { getTestClipCode } from '../../media/clips.ts';
import { Poster } from '../../media/Poster.tsx';
import { IconCaption, ListCard, ListRow, Notice, SectionHeader } from '../../ui/index.ts';
import { openTest } from '../navigation.ts';

function TestRow({ offer: { test, protocols } }: { offer: TestOffer }): ReactNode {
  const member = useAssessedMember();
  const { units } = useProfile();
  const set = useBenchPressSet(test.code);
  const [protocol = test.protocols[0]] = protocols;
  return (
    <ListRow
      leading={<Poster clipCode={getTestClipCode(test.code, protocol.variant)} size={52} />}
      title={test.name}
      description={
        set
          ? `Score ${describeBenchPressSet(set, units)}`
          : describeTestOffer(test, protocol, member)
      }
      onPress={() => openTest(test.code)}
    />
  );
}

/** The tests of `domain` that the user is offered, and the reason for each one that is left out. */
export function TestList({ domain }: { domain: FitnessDomain }): ReactNode {
  const member = useAssessedMember();
  const offers = listTestOffers(domain, member);
  const availableOffers = offers.filter(({ protocols }) => protocols.length > 0);
  const unscoredReason = findDomainScreeningReason(domain, member);
  return (
    <>
      <SectionHeader title="Tests" />
      {unscoredReason && <Notice message={UNSCORED_EXPLANATIONS[unscoredReason]} />}
      {availableOffers.length > 0 && (
        <ListCard>
          {availableOffers.map((offer) => (
            <TestRow key={offer.test.code} offer={offer} />
          ))}
        </ListCard>
      )}
      {listExclusionNotes(offers).map((note) => (
        <IconCaption key={note} icon="eye-off-outline" text={note} />
      ))}
    </>
  );
}
