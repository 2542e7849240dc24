import type { GroupView } from '@fettle/domain/social';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProgress, useSharedResults } from '../../../hooks/social/useGroups.ts';
import { colors } from '../../../theme.ts';
import {
  buildOptions,
  DetailScreen,
  EmptyState,
  PageTitle,
  SegmentedControl,
} from '../../ui/index.ts';
import { NameSearch, NoNameMatches } from '../common/NameSearch.tsx';
import { PagedList } from '../common/PagedList.tsx';
import { MemberProgressRow } from './MemberProgressRow.tsx';
import { ScoreDisclaimer } from './ScoreDisclaimer.tsx';
import { SharedResultRow } from './SharedResultRow.tsx';

const VIEW_LABELS = { members: 'By member', feed: 'Latest' };
const VIEW_OPTIONS = buildOptions(VIEW_LABELS);

const OWNER_EMPTY_STATE = {
  message: 'Members choose what you see, with a switch on each of their results.',
};
const MEMBER_EMPTY_STATE = {
  message: 'Open one of your results and turn on the switch for this group.',
  action: { label: 'Go to Assess', onPress: () => router.dismissTo('/assess') },
};

interface ProgressListProps {
  group: GroupView;
  header: ReactNode;
}

function NothingShared({ group }: { group: GroupView }): ReactNode {
  return (
    <EmptyState
      icon="trending-up"
      color={colors.green}
      title="Nothing shared yet"
      {...(group.isOwner ? OWNER_EMPTY_STATE : MEMBER_EMPTY_STATE)}
    />
  );
}

function MemberList({ group, header }: ProgressListProps): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <PagedList
      query={useProgress(group.id, search)}
      header={
        <>
          {header}
          <NameSearch onSearch={setSearch} />
        </>
      }
      renderRow={(member) => <MemberProgressRow groupId={group.id} member={member} />}
      emptyState={search === '' ? <NothingShared group={group} /> : <NoNameMatches />}
    />
  );
}

function ResultFeed({ group, header }: ProgressListProps): ReactNode {
  return (
    <PagedList
      query={useSharedResults(group.id)}
      header={header}
      renderRow={(result) => <SharedResultRow groupId={group.id} result={result} />}
      emptyState={<NothingShared group={group} />}
      footer={<ScoreDisclaimer />}
    />
  );
}

function TrainerProgress({ group }: { group: GroupView }): ReactNode {
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('members');
  const header = (
    <>
      <PageTitle
        overline={group.name}
        title="Members’ results"
        description="Only you can see these."
      />
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </>
  );
  if (view === 'feed') return <ResultFeed group={group} header={header} />;
  return <MemberList group={group} header={header} />;
}

function OwnProgress({ group }: { group: GroupView }): ReactNode {
  const header = (
    <PageTitle
      overline={group.name}
      title="Your shared results"
      description={`Only ${group.ownerName} can see these.`}
    />
  );
  return <ResultFeed group={group} header={header} />;
}

export function SharedProgressScreen({ group }: { group: GroupView }): ReactNode {
  return (
    <DetailScreen title="Shared progress" isScrollable={false}>
      {group.isOwner ? <TrainerProgress group={group} /> : <OwnProgress group={group} />}
    </DetailScreen>
  );
}
