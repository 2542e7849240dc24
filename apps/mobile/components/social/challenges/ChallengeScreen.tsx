import { getFitnessTest } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import {
  type ChallengePhase,
  type ChallengeView,
  findEntryErrorCode,
  getChallengePhase,
  isCameraTest,
  RANKING_BOARD_LABELS,
  type RankingBoard,
  type RankingRow,
} from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDefaultBoard, useRankings } from '../../../hooks/social/useChallenges.ts';
import { useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { useOwnEntries } from '../../../hooks/social/useOwnEntries.ts';
import { useUpdateTime } from '../../../hooks/social/useUpdateTime.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { colors } from '../../../theme.ts';
import {
  buildOptions,
  DetailScreen,
  EmptyState,
  SectionHeader,
  SegmentedControl,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { ExclusionNotice } from '../common/ExclusionNotice.tsx';
import { PagedList } from '../common/PagedList.tsx';
import { QueuedResultNotices } from '../common/QueuedResultNotices.tsx';
import { ReportButton } from '../common/ReportButton.tsx';
import { ChallengeSummary } from './ChallengeSummary.tsx';
import { DeleteChallengeButton } from './DeleteChallengeButton.tsx';
import { OwnRankFooter } from './OwnRankFooter.tsx';
import { RankedMemberSheet } from './RankedMemberSheet.tsx';
import { RankRow } from './RankRow.tsx';

const BOARD_OPTIONS = buildOptions(RANKING_BOARD_LABELS);

const EMPTY_BOARD_MESSAGES: Record<ChallengePhase, string> = {
  upcoming: 'Come back when the challenge starts.',
  live: 'The first shared entry takes the lead.',
  ended: 'The challenge ended without an entry on this board.',
};

export function ChallengeScreen({ challenge }: { challenge: ChallengeView }): ReactNode {
  const { id, testCode } = challenge;
  const userId = useUserSession().account.id;
  const isOwner = challenge.groupOwnerId === userId;
  const currentTime = useCurrentInstant();
  const phase = getChallengePhase(challenge, currentTime);
  const { entries } = useOwnEntries(id);
  const exclusion = useTestExclusion(challenge);
  const canEnter =
    exclusion === null && findEntryErrorCode(challenge, entries.length, currentTime) === null;
  const defaultBoard = useDefaultBoard(challenge);
  const [chosenBoard, setChosenBoard] = useState<RankingBoard | null>(null);
  const [selectedRow, setSelectedRow] = useState<RankingRow | null>(null);
  const board = chosenBoard ?? defaultBoard;
  const rankings = useRankings(id, board);
  const updateTime = useUpdateTime(rankings);

  function enterChallenge(): void {
    // The default board is the one that will hold the new entry.
    setChosenBoard(null);
    router.navigate(`/challenges/${id}/enter`);
  }

  function renderRow(row: RankingRow): ReactNode {
    const rankRow = <RankRow row={row} testCode={testCode} />;
    if (row.userId === userId) return rankRow;
    return <Touchable onPress={() => setSelectedRow(row)}>{rankRow}</Touchable>;
  }

  const header = (
    <>
      <QueuedResultNotices targetId={id} />
      <ChallengeSummary challenge={challenge} entries={entries} />
      {phase !== 'ended' && <ExclusionNotice exclusion={exclusion} />}
      <SectionHeader
        title="Rankings"
        hint={
          rankings.data &&
          `${formatCount(rankings.data.rowCount, 'member')} · updated ${updateTime}`
        }
      />
      {isCameraTest(getFitnessTest(testCode)) && (
        <SegmentedControl
          label="Board"
          options={BOARD_OPTIONS}
          value={board}
          onChange={setChosenBoard}
        />
      )}
    </>
  );
  return (
    <DetailScreen
      title="Challenge"
      headerAction={
        isOwner ? (
          <DeleteChallengeButton challenge={challenge} />
        ) : (
          <ReportButton subjectType="challenge" subjectId={id} />
        )
      }
      footer={
        phase !== 'upcoming' && (
          <OwnRankFooter rankings={rankings.data} onEnter={canEnter ? enterChallenge : undefined} />
        )
      }
      isFooterRaised
      isScrollable={false}
    >
      <PagedList
        query={rankings}
        header={header}
        hasDividers={false}
        renderRow={renderRow}
        footer={
          isOwner &&
          Boolean(rankings.data?.rowCount) && (
            <Text variant="caption" align="center">
              Tap a name to remove a false entry.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="podium"
            color={colors.amber}
            title="Nobody on this board"
            message={EMPTY_BOARD_MESSAGES[phase]}
          />
        }
      />
      {selectedRow && (
        <RankedMemberSheet
          challenge={challenge}
          row={selectedRow}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </DetailScreen>
  );
}
