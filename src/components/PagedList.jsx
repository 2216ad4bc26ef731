import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNotAvailableError } from '../api/apiErrors';
import { flattenPages } from '../api/endpointOptions';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';
import { QueryState } from './QueryState';
import { Skeleton, SkeletonRows } from './Skeleton';

/**
 * The rows of a PAGINATED query, with its `skeleton`, error and `empty` states, paging and
 * pull to refresh. `header` and `footer` scroll with the rows.
 * Use it in a Screen that is not scrollable.
 */
export function PagedList({
  query,
  renderRow,
  header,
  footer,
  empty,
  skeleton,
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = useMemo(
    () => flattenPages(query.currentData),
    [query.currentData],
  );
  const padding = {
    ...styles.content,
    paddingBottom: insets.bottom + spacing.xl,
  };
  const headerSection = header ? (
    <View style={styles.section}>{header}</View>
  ) : null;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (!rows?.length || isNotAvailableError(query.error)) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[padding, styles.fill]}
      >
        {headerSection}
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item, index }) => (
        <View style={styles.section}>{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={headerSection}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Skeleton>
            <SkeletonRows count={1} />
          </Skeleton>
        ) : (
          footer
        )
      }
      onEndReached={fetchNextPage}
      // By default FlashList keeps the old first row in place, which hides a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fill: { flexGrow: 1 },
  section: { gap: spacing.md, paddingBottom: spacing.md },
});
