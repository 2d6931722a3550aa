import { spacing } from '@redlane/common/theme';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTheme } from '../theme/ThemeProvider';
import { DayHeader } from './DayHeader';
import { QueryErrorNotice, QueryErrorState } from './QueryError';
import { useContentStyle } from './Screen';
import { SkeletonCards } from './Skeleton';

/**
 * A virtualized list of a usePagedQuery, with every state.
 *
 * @param {object[]} [props.items] In place of the query's items, for a list that merges in others.
 * @param {(item: object) => string} [props.getItemDate] Groups the items under a header for each date.
 * @param {(date: string) => string | null} [props.getDayAside] The text at the right edge of a date's header.
 */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  getItemDate,
  getDayAside,
  emptyState,
  header,
  skeleton = <SkeletonCards />,
}) {
  const { colors } = useTheme();
  const visibleItems = query.error?.isAccessDenied ? [] : (items ?? []);

  function renderRow({ item, index }) {
    const date = getItemDate?.(item);
    const startsDay = date && (index === 0 || date !== getItemDate(visibleItems[index - 1]));
    return (
      <View style={styles.stack}>
        {startsDay && <DayHeader date={date} aside={getDayAside?.(date)} />}
        {renderItem({ item, index })}
      </View>
    );
  }

  function renderEmptyList() {
    const isKnownEmpty = query.data !== undefined && query.error?.code === 'network_error';
    if (query.error && !isKnownEmpty) return <QueryErrorState query={query} />;
    return query.data === undefined ? skeleton : emptyState;
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const errorNotice = visibleItems.length > 0 && <QueryErrorNotice query={query} />;

  return (
    <FlatList
      data={visibleItems}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={[styles.stack, header && styles.header]}>
          {!query.isFetchNextPageError && errorNotice}
          {header}
        </View>
      }
      ListEmptyComponent={<View style={styles.emptyList}>{renderEmptyList()}</View>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.textTertiary} />}
          {query.isFetchNextPageError && errorNotice}
        </>
      }
      onEndReached={fetchNextPage}
      refreshControl={usePullToRefresh()}
      contentContainerStyle={[useContentStyle(), styles.content]}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  stack: { gap: spacing.sm },
  header: { paddingTop: spacing.xs },
  emptyList: { flexGrow: 1 },
});
