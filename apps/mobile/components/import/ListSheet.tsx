import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { Divider, Sheet, Text } from '../ui/index.ts';

interface ListSheetProps<Item> {
  title: string;
  hint: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
  /** A nested sheet. */
  children?: ReactNode;
}

export function ListSheet<Item>({
  title,
  hint,
  items,
  renderItem,
  onClose,
  children,
}: ListSheetProps<Item>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<Text variant="caption">{hint}</Text>}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
