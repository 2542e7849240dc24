import type { GroupView } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSharedResults } from '../../../hooks/social/useGroups.ts';
import { colors } from '../../../theme.ts';
import { DetailScreen, EmptyState, PageTitle, Text } from '../../ui/index.ts';
import { PagedList } from '../common/PagedList.tsx';
import { SharedResultRow } from './SharedResultRow.tsx';

const OWNER_EMPTY_STATE = {
  message: 'Members choose what you see, with a switch on each of their results.',
};
const MEMBER_EMPTY_STATE = {
  message: 'Open one of your results and turn on the switch for this group.',
  action: { label: 'Go to Assess', onPress: () => router.dismissTo('/assess') },
};

export function SharedProgressScreen({ group }: { group: GroupView }): ReactNode {
  const results = useSharedResults(group.id);
  const header = (
    <PageTitle
      overline={group.name}
      title={group.isOwner ? 'Members’ results' : 'Your shared results'}
      description={
        group.isOwner ? 'Only you can see these.' : `Only ${group.ownerName} can see these.`
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon="trending-up"
      color={colors.green}
      title="Nothing shared yet"
      {...(group.isOwner ? OWNER_EMPTY_STATE : MEMBER_EMPTY_STATE)}
    />
  );
  const footer = (
    <Text variant="caption" align="center">
      A score is a wellness estimate, not a diagnosis.
    </Text>
  );
  return (
    <DetailScreen title="Shared progress" isScrollable={false}>
      <PagedList
        query={results}
        header={header}
        renderRow={(result) => <SharedResultRow groupId={group.id} result={result} />}
        emptyState={emptyState}
        footer={footer}
      />
    </DetailScreen>
  );
}
