import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { CardList } from '@/components/ui/card-list';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { InboxFolder } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatContactName, formatNumberName } from '@/lib/directory/display-names';

import { useConversationChoices, type ConversationChoice } from './use-conversation-choices';

// Every conversation is in exactly one of these folders.
const FOLDERS = ['new', 'assigned', 'closed'] as const;

type ConversationChoicesProps = {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function ConversationChoices({ selectedIds, onChange }: ConversationChoicesProps) {
  const { t } = useTranslation();
  const numbers = useDirectoryStore((state) => state.numbers);
  const [folder, setFolder] = useState<InboxFolder>('new');
  const [searchText, setSearchText] = useState('');
  const query = useConversationChoices(folder, useDebouncedValue(searchText.trim()));

  function renderChoice({ id, contact, numberId }: ConversationChoice) {
    const number = numbers.find((candidate) => candidate.id === numberId);
    return (
      <CheckboxRow
        leading={<Avatar personId={contact.id} name={contact.name} size={32} />}
        title={formatContactName(contact)}
        subtitle={number && formatNumberName(number)}
        isChecked={selectedIds.includes(id)}
        onChange={(isChecked) =>
          onChange(
            isChecked
              ? [...selectedIds, id]
              : selectedIds.filter((selectedId) => selectedId !== id),
          )
        }
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.filters}>
        <SearchField
          placeholder={t('common.search')}
          fill="background"
          value={searchText}
          onChangeText={setSearchText}
        />
        {!searchText && (
          <SegmentedControl
            segments={FOLDERS.map((value) => ({ value, label: t(`inbox.folders.${value}`) }))}
            value={folder}
            onChange={setFolder}
          />
        )}
      </View>
      <QueryView query={query} errorTitle={t('broadcasts.form.conversationsFailed')}>
        {(choices) => (
          <CardList
            items={choices}
            getKey={(choice) => choice.id}
            renderItem={renderChoice}
            pages={query}
            emptyView={
              <AppText color="onSurfaceSubtle" isCentered>
                {t('broadcasts.form.noConversations')}
              </AppText>
            }
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, height: 520, overflow: 'hidden' },
  filters: { gap: spacing.small, paddingHorizontal: spacing.large },
});
