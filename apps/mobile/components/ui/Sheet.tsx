import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { Overlay } from './Overlay.tsx';
import { Page, type PageProps } from './Page.tsx';
import { Text } from './Text.tsx';

interface SheetProps extends Pick<PageProps, 'footer' | 'isScrollable' | 'children'> {
  title: string;
  onClose: () => void;
}

/** A full-page modal, open while it is mounted. A tap outside a field never closes it. */
export function Sheet({ title, onClose, ...props }: SheetProps): ReactNode {
  const header = (
    <Row style={styles.header}>
      <Column flex={1}>
        <Text variant="headline" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label="Close" shape="circle" onPress={onClose} />
    </Row>
  );
  return (
    <Overlay type="sheet" label={title} onClose={onClose}>
      <Page {...props} header={header} isActive />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
