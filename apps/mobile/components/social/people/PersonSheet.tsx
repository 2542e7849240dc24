import type { Person } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useBlockedPeople } from '../../../hooks/social/useFriends.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { colors } from '../../../theme.ts';
import {
  ConfirmDialog,
  type IconName,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
} from '../../ui/index.ts';
import { openReport } from '../common/navigation.ts';

/** A row of the sheet that asks for confirmation. */
export interface PersonAction {
  title: string;
  description: string;
  icon: IconName;
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => Promise<unknown>;
}

export interface PersonSheetProps {
  person: Person;
  /** Listed before the report and the block. */
  actions?: PersonAction[];
  onClose: () => void;
}

export function PersonSheet({ person, actions = [], onClose }: PersonSheetProps): ReactNode {
  const { userId, displayName } = person;
  const { runMutation } = useSocialMutations();
  const isBlocked = useBlockedPeople().data?.some((blocked) => blocked.userId === userId);
  const [selectedAction, setSelectedAction] = useState<PersonAction | null>(null);

  const blockAction: PersonAction = {
    title: 'Block',
    description: 'Stop duels and hide their name',
    icon: 'ban',
    dialog: {
      title: `Block ${displayName}?`,
      message:
        'Your open duels are cancelled, and neither of you can add or challenge the other. We won’t tell them. You can unblock them under Friends.',
      confirmLabel: 'Block',
    },
    onConfirm: () => runMutation((client) => client.setBlocking(userId, true)),
  };

  function reportPerson(): void {
    onClose();
    openReport({ subjectType: 'person', subjectId: userId });
  }

  function renderAction(action: PersonAction): ReactNode {
    return (
      <ListRow
        key={action.title}
        title={action.title}
        description={action.description}
        leading={<IconTile name={action.icon} color={colors.red} />}
        onPress={() => setSelectedAction(action)}
      />
    );
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      {actions.length > 0 && <ListCard>{actions.map(renderAction)}</ListCard>}
      <ListCard>
        <ListRow
          title="Report"
          description="Flag their name or behaviour"
          leading={<IconTile name="flag" color={colors.amber} />}
          onPress={reportPerson}
        />
        {isBlocked ? (
          <ListRow
            title="Unblock"
            description="See their name and allow duels again"
            leading={<IconTile name="lock-open" color={colors.blue} />}
            onPress={() => runMutation((client) => client.setBlocking(userId, false)).then(onClose)}
          />
        ) : (
          renderAction(blockAction)
        )}
      </ListCard>
      {selectedAction && (
        <ConfirmDialog
          {...selectedAction.dialog}
          isDestructive
          onConfirm={() => selectedAction.onConfirm().then(onClose)}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </Sheet>
  );
}
