import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ConversationResponse } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';
import { useDraftText } from '@/lib/threads/draft-store';

type ClosedWindowNoticeProps = { conversation: ConversationResponse; tools: ReactNode };

/** Replaces the message field while WhatsApp accepts no free text. */
export function ClosedWindowNotice({ conversation, tools }: ClosedWindowNoticeProps) {
  const { t } = useTranslation();
  const draftText = useDraftText(conversation.id);

  return (
    <>
      <View style={styles.row}>
        <AppText
          variant="labelMedium"
          color="onSurfaceVariant"
          numberOfLines={4}
          style={styles.text}
        >
          {t('conversation.window.templatesOnly', {
            name: formatContactName(conversation.contact),
          })}
        </AppText>
        {tools}
      </View>
      {draftText ? (
        <AppText variant="labelMedium" color="onSurfaceSubtle" numberOfLines={3} selectable>
          {t('conversation.window.savedDraft', { text: draftText })}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
