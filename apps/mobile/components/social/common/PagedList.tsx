import type { ListPage } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSocialCache } from '../../../hooks/social/useSocialCache.ts';
import type { PagedQuery } from '../../../hooks/social/useSocialQuery.ts';
import { useAsyncAction } from '../../../hooks/useAsyncAction.ts';
import { colors, radii, spacing } from '../../../theme.ts';
import { Column, Divider, LoadingState } from '../../ui/index.ts';
import { QueryFallback, StaleNotice } from './QueryStates.tsx';

interface PagedListProps<Page extends ListPage<unknown>> {
  query: PagedQuery<Page>;
  renderRow: (item: Page['items'][number]) => ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  hasDividers?: boolean;
}

/** Fills a screen with a virtualized card of rows, and loads the next page near its end. */
export function PagedList<Page extends ListPage<unknown>>({
  query,
  renderRow,
  emptyState,
  header,
  footer,
  hasDividers = true,
}: PagedListProps<Page>): ReactNode {
  const refresh = useAsyncAction(useSocialCache().refreshQueries);
  const items = query.data?.items ?? [];
  const edgePadding = hasDividers ? 0 : spacing.sm;

  return (
    <FlatList
      data={items}
      keyExtractor={query.getItemId}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && [styles.firstRow, { paddingTop: edgePadding }],
            index === items.length - 1 && [styles.lastRow, { paddingBottom: edgePadding }],
          ]}
        >
          {hasDividers && index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <Column gap={spacing.md} style={styles.header}>
          <StaleNotice query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={<View>{query.data ? emptyState : <QueryFallback query={query} />}</View>}
      ListFooterComponent={
        <Column gap={spacing.md} style={styles.footer}>
          {query.isFetchingNextPage && <LoadingState label="Loading more" />}
          {footer}
        </Column>
      }
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.runAction}
          tintColor={colors.mutedText}
        />
      }
      onEndReached={query.loadNextPage}
      initialNumToRender={15}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  header: { marginBottom: spacing.md },
  footer: { marginVertical: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
