import { FlashList } from '@shopify/flash-list';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Button } from './button';
import { CardListItem } from './card-list-item';
import { PullToRefresh } from './pull-to-refresh';

type CardListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyView: ReactNode;
  dividerInset?: number;
  onRefresh?: () => Promise<unknown>;
  /** The result of useInfiniteQuery. Its next page loads when the end of the list is reached. */
  pages?: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
};

/** A virtualised list, with page gutters, whose rows look like one card. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyView,
  dividerInset,
  onRefresh,
  pages,
}: CardListProps<Item>) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;

  function loadNextPage() {
    if (pages?.hasNextPage && !pages.isFetchingNextPage) pages.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardListItem
          isFirst={index === 0}
          isLast={index === items.length - 1}
          dividerInset={dividerInset}
        >
          {renderItem(item)}
        </CardListItem>
      )}
      ListHeaderComponent={
        Children.count(header) > 0 ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={<View style={styles.empty}>{emptyView}</View>}
      ListFooterComponent={
        pages?.hasNextPage ? (
          <Button
            variant="text"
            label={t('common.showMore')}
            isLoading={pages.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      onEndReached={loadNextPage}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.large, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingBottom: spacing.medium },
  empty: { paddingVertical: spacing.xxlarge },
});
