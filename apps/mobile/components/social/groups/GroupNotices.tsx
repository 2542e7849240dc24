import { describeGroupNotice } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useGroupNotices } from '../../../hooks/social/useGroups.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { DismissibleNotice } from '../common/DismissibleNotice.tsx';

export function GroupNotices(): ReactNode {
  const { runMutation } = useSocialMutations();
  return useGroupNotices().data?.map((notice) => (
    <DismissibleNotice
      key={notice.id}
      {...describeGroupNotice(notice)}
      onDismiss={() => runMutation((client) => client.dismissNotice(notice.id))}
    />
  ));
}
