import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import type { FolderCountsResponse, InboxFolder } from '@/lib/api/generated';
import { INBOX_FOLDERS } from '@/lib/inbox/folders';
import { updateInboxQuery } from '@/lib/inbox/selection-store';

const FOLDER_ROWS = [INBOX_FOLDERS.slice(0, 3), INBOX_FOLDERS.slice(3)];

type FolderChipsProps = { selectedFolder: InboxFolder; counts?: FolderCountsResponse };

export function FolderChips({ selectedFolder, counts }: FolderChipsProps) {
  const { t } = useTranslation();

  return (
    <View role="tablist" aria-label={t('inbox.folderList')} style={styles.container}>
      {FOLDER_ROWS.map((folders, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {folders.map((folder) => (
            <Chip
              key={folder}
              role="tab"
              label={t(`inbox.folders.${folder}`)}
              count={folder === 'closed' ? undefined : counts?.[folder]}
              isSelected={folder === selectedFolder}
              onPress={() => updateInboxQuery({ folder })}
              style={styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.small, paddingHorizontal: spacing.large },
  row: { flexDirection: 'row', gap: spacing.small },
  chip: { flexGrow: 1 },
});
