import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { removeDraftFile, useDraftFiles } from '@/lib/threads/draft-files';
import { getDraftKey, useDraftText, type ComposerMode } from '@/lib/threads/draft-store';
import { getMaxDraftLength, sendDraft } from '@/lib/threads/send-draft';

import { AttachButton } from './attach-button';
import { ComposerField } from './composer-field';
import { DraftFileList } from './draft-file-list';
import { LengthCounter } from './length-counter';

const SEND_BUTTON_PROPS = {
  message: { icon: 'send', iconSize: 20, fill: 'primary' },
  note: { icon: 'arrow-up', fill: 'onNoteContainer', color: 'noteContainer' },
} as const;

type MessageFormProps = {
  conversation: ConversationResponse;
  mode: ComposerMode;
  /** Buttons inside the field. They give up their space once there is text. */
  tools: ReactNode;
  onChangeText: (text: string) => void;
  onMoveCursor: (cursorIndex: number) => void;
};

/** Subscribes to the draft itself, so that typing does not re-render the thread. */
export function MessageForm({
  conversation,
  mode,
  tools,
  onChangeText,
  onMoveCursor,
}: MessageFormProps) {
  const { t } = useTranslation();
  const draftKey = getDraftKey(conversation.id, mode);
  const draftText = useDraftText(draftKey);
  const files = useDraftFiles(draftKey);
  const queueing = useMutation({
    mutationFn: () => sendDraft(conversation.id, mode),
    meta: { isErrorHandled: true },
    onMutate: () => playHaptic('impact'),
    onError: () => showToast(t('files.queueFailed'), { type: 'error' }),
  });

  const isNote = mode === 'note';
  // The server counts code points, and String.length counts UTF-16 code units.
  const length = [...draftText.trim()].length;
  const maxLength = getMaxDraftLength(mode, files);
  const isSendable = (length > 0 || files.length > 0) && length <= maxLength;
  const messagePlaceholder = t(
    files.length > 0 ? 'thread.captionPlaceholder' : 'conversation.composer.placeholder',
  );

  return (
    <>
      <DraftFileList files={files} onRemove={(file) => removeDraftFile(draftKey, file)} />
      <LengthCounter length={length} maxLength={maxLength} />
      <View style={styles.row}>
        <AttachButton draftKey={draftKey} />
        <ComposerField
          label={t(isNote ? 'thread.note.title' : 'conversation.composer.label')}
          placeholder={isNote ? t('thread.note.placeholder') : messagePlaceholder}
          isNote={isNote}
          value={draftText}
          trailing={!draftText && files.length === 0 && tools}
          onChangeText={onChangeText}
          onSelectionChange={({ nativeEvent }) => onMoveCursor(nativeEvent.selection.end)}
        />
        <IconButton
          {...SEND_BUTTON_PROPS[mode]}
          accessibilityLabel={t(isNote ? 'thread.note.add' : 'conversation.composer.send')}
          isDisabled={!isSendable || queueing.isPending}
          onPress={queueing.mutate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.small },
});
