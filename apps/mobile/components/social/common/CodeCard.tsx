import { formatInvitation, formatSocialCode } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../providers/services-context.ts';
import { colors, radii, spacing } from '../../../theme.ts';
import { Button, Card, Column, ConfirmDialog, Row, Text } from '../../ui/index.ts';

interface CodeCardProps {
  label: string;
  code: string;
  /** The shared message, to which the code is appended. */
  invitation: string;
  onRenew: () => Promise<unknown>;
}

export function CodeCard({ label, code, invitation, onRenew }: CodeCardProps): ReactNode {
  const { sharing } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Column align="center" gap={2} style={styles.inset}>
        <Text variant="overline">{label}</Text>
        <Text variant="title" selectable style={styles.code}>
          {formatSocialCode(code)}
        </Text>
      </Column>
      <Row>
        <Button
          label="New code"
          icon="refresh"
          variant="outlined"
          size="small"
          flex={1}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Share code"
          icon="share-outline"
          variant="secondary"
          size="small"
          flex={1}
          onPress={() => sharing.shareText(formatInvitation(invitation, code))}
        />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Replace this code?"
          message="The current code will stop working. Nothing changes for people who have already used it."
          confirmLabel="Replace code"
          onConfirm={onRenew}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.page },
  code: { letterSpacing: 3 },
});
