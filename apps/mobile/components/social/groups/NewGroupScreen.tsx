import { groupNameSchema } from '@fettle/domain/social';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useServices } from '../../../providers/services-context.ts';
import { describeError } from '../../../providers/toast-context.ts';
import { colors } from '../../../theme.ts';
import { useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import {
  DetailScreen,
  IconTile,
  ListCard,
  ListRow,
  PageTitle,
  SectionHeader,
} from '../../ui/index.ts';

export function NewGroupScreen(): ReactNode {
  const { runSyncedMutation } = useSocialMutations();
  const navigateIfFocused = useFocusedNavigation();
  const { generateId } = useServices();
  const [groupId, setGroupId] = useState(generateId);
  const [requestError, setRequestError] = useState<string>();
  const form = useAppForm({
    defaultValues: { name: '' },
    canSubmitWhenInvalid: true,
    listeners: { onChange: resetRequest },
    onSubmit: ({ value }) =>
      createGroup(value.name).catch((error: unknown) => setRequestError(describeError(error))),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(isEdited);

  /** A retry keeps its id, and another name gets a new one. */
  function resetRequest(): void {
    setGroupId(generateId());
    setRequestError(undefined);
  }

  async function createGroup(name: string): Promise<void> {
    const group = await runSyncedMutation((client, cache) =>
      client.createGroup(name, groupId).then(cache.saveGroup),
    );
    navigateIfFocused(() => leaveScreen(() => router.replace(`/groups/${group.id}`)));
  }

  const footer = (
    <form.AppForm>
      <form.SubmitButton label="Create group" />
    </form.AppForm>
  );
  return (
    <DetailScreen title="New group" footer={footer}>
      <PageTitle title="Name your group" description="Your gym, class or team." />
      <form.AppField name="name" validators={{ onChange: groupNameSchema }}>
        {(field) => (
          <field.TextField
            label="Group name"
            error={requestError}
            autoCapitalize="words"
            autoFocus
          />
        )}
      </form.AppField>
      <SectionHeader title="What comes next" />
      <ListCard>
        <ListRow
          title="Invite your members"
          description="They join with an 8-character code."
          leading={<IconTile name="key" />}
        />
        <ListRow
          title="Run challenges"
          description="One test, one ranking, a set period."
          leading={<IconTile name="trophy" color={colors.amber} />}
        />
        <ListRow
          title="Follow their progress"
          description="You see only what they share."
          leading={<IconTile name="trending-up" color={colors.green} />}
        />
      </ListCard>
      {discardDialog}
    </DetailScreen>
  );
}
