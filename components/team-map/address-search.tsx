import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/empty-view';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { resolveAddressOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { AddressMatches, type AddressMatchesProps } from './address-matches';

const MAX_QUERY_LENGTH = 200;

type AddressSearchProps = Omit<AddressMatchesProps, 'matches'>;

export function AddressSearch(props: AddressSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const address = useDebouncedValue(text.trim());
  const query = useQuery({
    ...resolveAddressOptions({ query: { query: address } }),
    enabled: address !== '',
    placeholderData: keepPreviousData,
  });

  return (
    <ScrollContent contentStyle={styles.content}>
      <SearchField
        autoFocus
        placeholder={t('teamMap.search.placeholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {address === '' ? (
        <EmptyView
          icon="map-search-outline"
          title={t('teamMap.search.title')}
          message={t('teamMap.search.hint')}
        />
      ) : (
        <QueryView
          query={query}
          errorTitle={t('teamMap.search.failed')}
          skeleton={<ListSkeleton rowCount={2} />}
        >
          {({ items }) => <AddressMatches matches={items} {...props} />}
        </QueryView>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // Vertically centred content would be behind the keyboard.
  content: { flexGrow: 0 },
});
