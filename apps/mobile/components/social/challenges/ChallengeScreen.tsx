import { getFitnessTest } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import {
  type ChallengePhase,
  type ChallengeView,
  findEntryErrorCode,
  getChallengePhase,
  getDefaultBoard,
  isCameraTest,
  RANKING_BOARD_LABELS,
} from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useOwnEntries, useRankings } from '../../../hooks/social/useChallenges.ts';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { useUpdateTime } from '../../../hooks/social/useUpdateTime.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { colors } from '../../../theme.ts';
import {
  buildOptions,
  DetailScreen,
  EmptyState,
  SectionHeader,
  SegmentedControl,
} from '../../ui/index.ts';
import { PagedList } from '../common/PagedList.tsx';
import { QueuedResultNotices } from '../common/QueuedResultNotices.tsx';
import { ChallengeSummary } from './ChallengeSummary.tsx';
import { DeleteChallengeButton } from './DeleteChallengeButton.tsx';
import { OwnRankFooter } from './OwnRankFooter.tsx';
import { RankRow } from './RankRow.tsx';

const BOARD_OPTIONS = buildOptions(RANKING_BOARD_LABELS);

const EMPTY_BOARD_MESSAGES: Record<ChallengePhase, string> = {
  upcoming: 'Come back when the challenge starts.',
  live: 'Take the test and share your entry to be the first.',
  ended: 'The challenge ended without an entry on this board.',
};

export function ChallengeScreen({ challenge }: { challenge: ChallengeView }): ReactNode {
  const { id, testCode } = challenge;
  const isOwner = challenge.groupOwnerId === useUserSession().account.id;
  const currentTime = useCurrentInstant();
  const phase = getChallengePhase(challenge, currentTime);
  const entries = useOwnEntries(id).data ?? [];
  const canEnter = findEntryErrorCode(challenge, entries.length, currentTime) === null;
  const [board, setBoard] = useState(getDefaultBoard(testCode));
  const rankings = useRankings(id, board);
  const updateTime = useUpdateTime(rankings);

  const header = (
    <>
      <QueuedResultNotices targetId={id} />
      <ChallengeSummary challenge={challenge} entries={entries} />
      <SectionHeader
        title="Rankings"
        hint={
          rankings.data &&
          `${formatCount(rankings.data.rowCount, 'member')} · updated ${updateTime}`
        }
      />
      {isCameraTest(getFitnessTest(testCode)) && (
        <SegmentedControl label="Board" options={BOARD_OPTIONS} value={board} onChange={setBoard} />
      )}
    </>
  );
  return (
    <DetailScreen
      title="Challenge"
      headerAction={isOwner && <DeleteChallengeButton challenge={challenge} />}
      footer={
        phase !== 'upcoming' && (
          <OwnRankFooter challengeId={id} rankings={rankings.data} canEnter={canEnter} />
        )
      }
      isFooterRaised
      isScrollable={false}
    >
      <PagedList
        query={rankings}
        header={header}
        hasDividers={false}
        renderRow={(row) => <RankRow row={row} testCode={testCode} />}
        emptyState={
          <EmptyState
            icon="podium"
            color={colors.amber}
            title="Nobody on this board"
            message={EMPTY_BOARD_MESSAGES[phase]}
          />
        }
      />
    </DetailScreen>
  );
}
