import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Row } from '../ui/index.ts';

/** The last row of a `Card`, below a divider that spans the card's padding. */
export function CardFooter({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.footer}>{children}</Row>;
}

const styles = StyleSheet.create({
  footer: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.fill,
  },
});
