import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme.ts';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { Page, type PageProps } from './Page.tsx';
import { Text } from './Text.tsx';

/** Returns to the previous screen, or to the Workout tab if the route was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen(props: PageProps): ReactNode {
  return <Page {...props} isActive={useIsFocused()} />;
}

interface DetailScreenProps extends Omit<PageProps, 'header'> {
  title: string;
  /** A control at the right of the header. */
  headerAction?: ReactNode;
  onBack?: () => unknown;
}

/** A screen with a back button and a centred title. */
export function DetailScreen({
  title,
  headerAction,
  onBack = navigateBack,
  ...props
}: DetailScreenProps): ReactNode {
  const header = (
    <Row gap={0} style={styles.header}>
      <Column style={styles.headerSide}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      </Column>
      <Text
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.headerTitle}
      >
        {title}
      </Text>
      <Column align="flex-end" style={styles.headerSide}>
        {headerAction}
      </Column>
    </Row>
  );
  return <Screen {...props} header={header} />;
}

interface PageTitleProps {
  overline?: string;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function PageTitle({ overline, title, description, trailing }: PageTitleProps): ReactNode {
  return (
    <Row gap={spacing.md}>
      <Column flex={1} gap={2}>
        {overline !== undefined && <Text variant="overline">{overline}</Text>}
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description !== undefined && <Text color={colors.mutedText}>{description}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.fill,
  },
  headerSide: { minWidth: 64 },
  headerTitle: { flex: 1 },
});
