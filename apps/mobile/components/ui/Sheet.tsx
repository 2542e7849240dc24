import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { IconButton } from './IconButton.tsx';
import { Row } from './Layout.tsx';
import { Page, type PageProps } from './Page.tsx';
import { Text } from './Text.tsx';

interface SheetProps extends Pick<PageProps, 'footer' | 'isScrollable' | 'children'> {
  title: string;
  onClose: () => void;
}

/** A full-page modal, open while it is mounted. A tap outside a field never closes it. */
export function Sheet({ title, onClose, ...props }: SheetProps): ReactNode {
  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text variant="headline" role="heading" numberOfLines={2}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" shape="circle" onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      backdropColor={colors.page}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Page {...props} header={header} isActive />
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
