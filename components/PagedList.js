import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../data/theme';
import EmptyState from './EmptyState';
import LoadState from './LoadState';
import LongList from './LongList';

const Gap = () => <View style={styles.gap} />;

/** The items of a paged `query`, with its loading, error and `empty` (EmptyState's props) states. */
const PagedList = ({ query, items, renderItem, empty, onRefresh, ...listProps }) => {
  const [isRefreshing, setRefreshing] = useState(false);
  const isUnsettled = query.isPending || query.isFetchingNextPage || Boolean(query.error);

  const refresh = async () => {
    setRefreshing(true);
    await (onRefresh ?? query.refetch)();
    setRefreshing(false);
  };

  return (
    <LongList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={isUnsettled ? null : <EmptyState {...empty} />}
      ListFooterComponent={isUnsettled ? <LoadState query={query} /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      // In a browser, keyboardDismissMode would also act on the scroll that typing causes.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  // The last card scrolls clear of a floating button.
  content: { paddingHorizontal: space.gutter, paddingTop: space.card, paddingBottom: 96 },
  gap: { height: space.gap },
});

export default PagedList;
