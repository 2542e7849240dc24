import { formatTestValue, type TestCode } from '@fettle/domain/assessment';
import { formatTimestamp } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnEntry } from '../../../hooks/social/useOwnEntries.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, spacing } from '../../../theme.ts';
import { Column, ConfirmDialog, IconButton, ListRow, Row } from '../../ui/index.ts';
import { SharingSwitchRow } from '../common/SharingSwitchRow.tsx';

interface OwnEntryRowProps {
  entry: OwnEntry;
  testCode: TestCode;
  onShare: (shared: boolean) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
}

export function OwnEntryRow({ entry, testCode, onShare, onDelete }: OwnEntryRowProps): ReactNode {
  const today = useToday();
  const value = formatTestValue(testCode, entry.value, useProfile().units);
  const [isConfirming, setIsConfirming] = useState(false);
  const source = entry.cameraVerified ? 'Camera verified' : 'Typed in';
  return (
    <Row gap={spacing.xs}>
      <Column flex={1}>
        {entry.submittedAt === undefined ? (
          <ListRow title={value} description={`${source} · waiting to be sent`} />
        ) : (
          <SharingSwitchRow
            title={value}
            description={`${source} · ${formatTimestamp(entry.submittedAt, today)}`}
            value={entry.shared}
            onChange={onShare}
          />
        )}
      </Column>
      <IconButton
        icon="trash-outline"
        label={`Delete ${value}`}
        color={colors.mutedText}
        onPress={() => setIsConfirming(true)}
        style={styles.deleteButton}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${value}?`}
          message="This entry leaves the challenge for good."
          confirmLabel="Delete entry"
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -spacing.sm } });
