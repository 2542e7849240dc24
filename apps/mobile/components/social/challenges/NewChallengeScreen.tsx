import { addCalendarDays, formatDate, type LocalDate } from '@fettle/domain/common';
import {
  buildChallengePeriod,
  CHALLENGE_START_LABELS,
  challengeNameSchema,
  type ChallengeStart,
  getChallengeStartDate,
  type GroupView,
} from '@fettle/domain/social';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { spacing } from '../../../theme.ts';
import { useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import {
  buildOptions,
  Chip,
  Column,
  DetailScreen,
  EmptyState,
  FieldFrame,
} from '../../ui/index.ts';
import { returnToSocialTab } from '../common/navigation.ts';
import { DEFAULT_COMPETITION_TEST } from '../common/TestPicker.tsx';
import { ChallengeTestField } from './ChallengeTestField.tsx';

const START_OPTIONS = buildOptions(CHALLENGE_START_LABELS);
const LENGTH_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 14, label: '14 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
];

function describePeriod(startDate: LocalDate, dayCount: number): string {
  const endDate = addCalendarDays(startDate, dayCount - 1);
  return `Runs from ${formatDate(startDate, 'EEE d MMM')} to the end of ${formatDate(endDate, 'EEE d MMM')}.`;
}

function ChallengeForm({
  groups,
  initialGroupId,
}: {
  groups: GroupView[];
  initialGroupId: string;
}): ReactNode {
  const { runMutation } = useSocialMutations();
  const navigateIfFocused = useFocusedNavigation();
  const form = useAppForm({
    defaultValues: {
      groupId: initialGroupId,
      name: '',
      test: DEFAULT_COMPETITION_TEST,
      start: 'today' as ChallengeStart,
      dayCount: 14,
    },
    canSubmitWhenInvalid: true,
    onSubmit: () => createChallenge(),
  });
  const { groupId, name, test, start, dayCount } = useStore(form.store, (state) => state.values);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(name !== '');
  const startDate = getChallengeStartDate(start, useToday());

  async function createChallenge(): Promise<void> {
    const request = { groupId, name, ...test, ...buildChallengePeriod(startDate, dayCount) };
    const challenge = await runMutation((client, cache) =>
      client.createChallenge(request).then(cache.saveChallenge),
    );
    navigateIfFocused(() => leaveScreen(() => router.replace(`/challenges/${challenge.id}`)));
  }

  const footer = (
    <form.AppForm>
      <form.SubmitButton label="Create challenge" />
    </form.AppForm>
  );
  return (
    <DetailScreen title="New challenge" footer={footer}>
      <Column gap={spacing.lg}>
        <form.AppField name="name" validators={{ onChange: challengeNameSchema }}>
          {(field) => <field.TextField label="Challenge name" />}
        </form.AppField>
        <FieldFrame label="Group">
          <Column role="radiogroup" aria-label="Group" gap={spacing.sm}>
            {groups.map((group) => (
              <Chip
                key={group.id}
                role="radio"
                label={group.name}
                isSelected={group.id === groupId}
                onPress={() => form.setFieldValue('groupId', group.id)}
              />
            ))}
          </Column>
        </FieldFrame>
        <ChallengeTestField value={test} onChange={(value) => form.setFieldValue('test', value)} />
        <form.AppField name="start">
          {(field) => <field.SegmentedField label="Starts" options={START_OPTIONS} />}
        </form.AppField>
        <form.AppField name="dayCount">
          {(field) => (
            <field.SegmentedField
              label="Length"
              options={LENGTH_OPTIONS}
              hint={describePeriod(startDate, dayCount)}
            />
          )}
        </form.AppField>
      </Column>
      {discardDialog}
    </DetailScreen>
  );
}

interface NewChallengeScreenProps {
  groups: GroupView[];
  preferredGroupId?: string;
}

export function NewChallengeScreen({
  groups,
  preferredGroupId,
}: NewChallengeScreenProps): ReactNode {
  const ownGroups = groups.filter(({ isOwner }) => isOwner);
  const initialGroup = ownGroups.find(({ id }) => id === preferredGroupId) ?? ownGroups[0];
  if (initialGroup) return <ChallengeForm groups={ownGroups} initialGroupId={initialGroup.id} />;
  return (
    <DetailScreen title="New challenge">
      <EmptyState
        icon="people"
        title="Create a group first"
        message="A challenge belongs to a group that you run."
        action={{ label: 'Back to Social', onPress: returnToSocialTab }}
      />
    </DetailScreen>
  );
}
