import {FlashList} from '@shopify/flash-list';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {Button} from './Button';
import {QueryScrollView} from './QueryScrollView';
import {RefreshStatus} from './RefreshStatus';

/**
 * A screen body for a usePagedQuery result, in every state. `items` replaces
 * the query's data, to add section rows. Other props go to FlashList.
 */
export function PagedList({
  query,
  items = query.data,
  skeleton,
  emptyState,
  header,
  ...props
}) {
  const {colors} = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  if (!items?.length) {
    return (
      <QueryScrollView query={query} skeleton={skeleton}>
        {() => (
          <>
            {header}
            {emptyState}
          </>
        )}
      </QueryScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      // The default keeps the scroll anchor, which hides items added on top.
      maintainVisibleContentPosition={{disabled: true}}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <>
          <RefreshStatus query={query} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.textSecondary}
            />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Button
              label="Load more"
              variant="secondary"
              onPress={loadNextPage}
            />
          )}
        </View>
      }
      contentContainerStyle={{padding: spacing.lg, paddingBottom: bottomInset}}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.md},
  separator: {height: spacing.md},
  footer: {paddingTop: spacing.lg},
});
