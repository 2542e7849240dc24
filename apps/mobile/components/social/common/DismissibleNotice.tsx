import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii, spacing } from '../../../theme.ts';
import { Column, IconButton, NoticeText, Row } from '../../ui/index.ts';

interface DismissibleNoticeProps {
  title: string;
  message: string;
  onDismiss: () => unknown;
}

export function DismissibleNotice({
  title,
  message,
  onDismiss,
}: DismissibleNoticeProps): ReactNode {
  return (
    <Row gap={0} align="flex-start" style={styles.notice}>
      <Column accessible role="alert" flex={1} gap={2} style={styles.text}>
        <NoticeText title={title} message={message} color={colors.amber} />
      </Column>
      <IconButton icon="close" label="Dismiss" color={colors.mutedText} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { ...getTintStyle(colors.amber), borderRadius: radii.md, borderWidth: 1 },
  text: { paddingLeft: spacing.md, paddingVertical: spacing.md },
});
