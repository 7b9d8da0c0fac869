import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';
import { playHaptic } from '@/lib/feedback/haptics';
import { enqueueMessage } from '@/lib/outbox/outbox-actions';
import { setDraftText, useDraftText } from '@/lib/threads/draft-store';

import { ComposerField } from './composer-field';
import { LengthCounter } from './length-counter';

const MAX_MESSAGE_LENGTH = 4096;

type MessageFormProps = { conversation: ConversationResponse };

/** Subscribes to the draft itself, so that typing re-renders nothing outside the form. */
export function MessageForm({ conversation }: MessageFormProps) {
  const { t } = useTranslation();
  const draftText = useDraftText(conversation.id);
  const body = draftText.trim();
  // The server counts code points, and String.length counts UTF-16 code units.
  const length = [...body].length;

  function sendDraft() {
    playHaptic('impact');
    void enqueueMessage(conversation.id, { kind: 'text', body });
    setDraftText(conversation.id, '');
  }

  return (
    <>
      <LengthCounter length={length} maxLength={MAX_MESSAGE_LENGTH} />
      <View style={styles.row}>
        <ComposerField
          label={t('conversation.composer.label')}
          placeholder={t('conversation.composer.placeholder')}
          value={draftText}
          onChangeText={(text) => setDraftText(conversation.id, text)}
        />
        <IconButton
          icon="send"
          iconSize={20}
          fill="primary"
          accessibilityLabel={t('conversation.composer.send')}
          isDisabled={length === 0 || length > MAX_MESSAGE_LENGTH}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.small },
});
