import {
  REPORT_REASON_LABELS,
  reportCommentSchema,
  type ReportReason,
  type ReportRequest,
  type ReportSubject,
} from '@fettle/domain/social';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusedNavigation } from '../../../hooks/social/useFocusedNavigation.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { spacing } from '../../../theme.ts';
import { useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import {
  buildOptions,
  Chip,
  Column,
  DetailScreen,
  navigateBack,
  PageTitle,
} from '../../ui/index.ts';

const REASON_OPTIONS = buildOptions(REPORT_REASON_LABELS);

export function ReportScreen({ subject }: { subject: ReportSubject }): ReactNode {
  const { runMutation } = useSocialMutations();
  const navigateIfFocused = useFocusedNavigation();
  const { showToast } = useToasts();
  const form = useAppForm({
    defaultValues: { reason: 'offensiveName' as ReportReason, comment: '' },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => sendReport({ ...subject, ...value }),
  });
  const { reason, comment } = useStore(form.store, (state) => state.values);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(comment !== '');

  async function sendReport(report: ReportRequest): Promise<void> {
    await runMutation((client) => client.sendReport(report));
    showToast({ message: 'Report sent. Thank you for telling us.' });
    navigateIfFocused(() => leaveScreen(navigateBack));
  }

  const footer = (
    <form.AppForm>
      <form.SubmitButton label="Send report" />
    </form.AppForm>
  );
  return (
    <DetailScreen title={`Report ${subject.subjectType}`} footer={footer}>
      <Column gap={spacing.lg}>
        <PageTitle
          title="What’s wrong?"
          description="Only the people who run Fettle see your report."
        />
        <Column role="radiogroup" aria-label="Reason" gap={spacing.sm}>
          {REASON_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === reason}
              onPress={() => form.setFieldValue('reason', value)}
            />
          ))}
        </Column>
        <form.AppField name="comment" validators={{ onChange: reportCommentSchema }}>
          {(field) => (
            <field.TextField label="Details (optional)" multiline style={styles.comment} />
          )}
        </form.AppField>
      </Column>
      {discardDialog}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
