import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Column, ErrorState } from '../ui/index.ts';

interface FailureScreenProps {
  message: string;
  onRetry: () => unknown;
}

/** Replaces the whole app, so it does not depend on a navigator. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  return (
    <Column flex={1} justify="center" style={styles.screen}>
      <ErrorState title="Something went wrong" {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { padding: spacing.gutter, backgroundColor: colors.page },
});
