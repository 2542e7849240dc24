import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { colors, getTintStyle, radii, spacing } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

const NOTICE_TONES = {
  info: { color: colors.blue, icon: 'information-circle' },
  success: { color: colors.green, icon: 'checkmark-circle' },
  warning: { color: colors.amber, icon: 'warning' },
  error: { color: colors.red, icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  title?: string;
  message: string;
}

interface NoticeTextProps extends Pick<NoticeProps, 'title' | 'message'> {
  color: string;
}

export function NoticeText({ title, message, color }: NoticeTextProps): ReactNode {
  return (
    <>
      {title !== undefined && (
        <Text variant="smallLabel" color={color}>
          {title}
        </Text>
      )}
      <Text variant="caption" color={colors.text}>
        {message}
      </Text>
    </>
  );
}

export function Notice({ tone = 'info', icon, title, message }: NoticeProps): ReactNode {
  const { color, icon: defaultIcon } = NOTICE_TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <Row
      accessible
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      align="flex-start"
      style={[styles.notice, getTintStyle(color)]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={color} />
      <Column flex={1} gap={2}>
        <NoticeText title={title} message={message} color={color} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
