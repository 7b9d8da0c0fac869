import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { matchesQuery } from '@/lib/format/search-text';

import { AppText } from './app-text';
import { CardListItem } from './card-list-item';
import { SearchField } from './search-field';

type SearchableListProps<Item> = { items: Item[]; renderItem: (item: Item) => ReactElement };

/** Sheet content that filters `items` by title and subtitle. */
export function SearchableList<Item extends { title: string; subtitle?: string }>({
  items,
  renderItem,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = items.filter(({ title, subtitle = '' }) =>
    matchesQuery(`${title} ${subtitle}`, query),
  );

  return (
    <View style={styles.container}>
      <SearchField
        placeholder={t('common.search')}
        fill="background"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            dividerInset={0}
          >
            {renderItem(item)}
          </CardListItem>
        )}
        ListEmptyComponent={
          <AppText color="onSurfaceSubtle" isCentered style={styles.emptyText}>
            {t('common.noMatches', { query })}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.medium, height: 520, paddingHorizontal: spacing.large },
  list: { paddingBottom: spacing.large },
  emptyText: { padding: spacing.xxlarge },
});
