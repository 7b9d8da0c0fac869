import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardListItem } from '@/components/ui/card-list-item';
import { EmptyView } from '@/components/ui/empty-view';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { SectionHeading } from '@/components/ui/section-heading';
import { spacing } from '@/constants/theme';
import { searchConversations, type SearchResult } from '@/lib/api/generated';

import { SearchResultRow } from './search-result-row';

function isSameSection(result: SearchResult, neighbour: SearchResult | undefined): boolean {
  return neighbour !== undefined && Boolean(neighbour.message) === Boolean(result.message);
}

type SearchResultsProps = { query: string };

export function SearchResults({ query }: SearchResultsProps) {
  const { t } = useTranslation();
  const search = useInfiniteQuery({
    queryKey: ['search', query],
    queryFn: async ({ pageParam, signal }) =>
      (await searchConversations({ query: { query, cursor: pageParam || undefined }, signal }))
        .data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const results = search.data?.pages.flatMap((page) => page.items) ?? [];
  const loadNextPage = () => void search.fetchNextPage({ cancelRefetch: false });

  function renderResult({ item, index }: { item: SearchResult; index: number }) {
    const isFirst = !isSameSection(item, results[index - 1]);
    return (
      <>
        {isFirst && (
          <SectionHeading
            title={t(item.message ? 'search.messages' : 'search.contacts')}
            style={styles.heading}
          />
        )}
        <CardListItem
          isFirst={isFirst}
          isLast={!isSameSection(item, results[index + 1])}
          dividerInset={64}
        >
          <SearchResultRow result={item} />
        </CardListItem>
      </>
    );
  }

  return (
    <QueryView
      query={search}
      errorTitle={t('search.loadFailed')}
      skeleton={<ListSkeleton leading="avatar" style={styles.skeleton} />}
    >
      {() =>
        results.length === 0 ? (
          <EmptyView
            icon="magnify-close"
            title={t('common.noMatches', { query })}
            message={t('search.noResultsHint')}
          />
        ) : (
          <FlashList
            key={query}
            testID="search-results"
            data={results}
            keyExtractor={(result) => result.message?.id ?? result.conversationId}
            renderItem={renderResult}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onEndReached={search.hasNextPage ? loadNextPage : undefined}
            ListFooterComponent={
              search.hasNextPage ? (
                <Button
                  variant="text"
                  label={t('search.moreResults')}
                  isLoading={search.isFetchingNextPage}
                  onPress={loadNextPage}
                />
              ) : null
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.large },
  content: { paddingBottom: spacing.large, paddingHorizontal: spacing.large },
  heading: { paddingBottom: spacing.small, paddingTop: spacing.large },
});
