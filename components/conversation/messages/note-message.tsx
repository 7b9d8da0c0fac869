import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MessageAttachment } from '@/components/attachments/message-attachment';
import { UploadProgress } from '@/components/attachments/upload-progress';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { radii, spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { MessageResponse } from '@/lib/api/generated';
import { copyText } from '@/lib/feedback/clipboard';
import { formatTime } from '@/lib/format/dates';

import { FailureDetails } from './failure-details';
import { MessageText } from './message-text';
import { StatusIcon } from './status-icon';

type NoteMessageProps = { message: MessageResponse };

export function NoteMessage({ message }: NoteMessageProps) {
  const { t } = useTranslation();
  const { noteContainer: backgroundColor, noteOutline: borderColor } = useColorTokens();
  const colleagueName = useColleagueName(message.authorId);
  const isFromAssistant = message.authorType === 'ai';
  const heading = [t('thread.note.title'), isFromAssistant ? t('thread.assistant') : colleagueName];

  return (
    <Pressable
      accessible={false}
      onLongPress={message.body ? () => copyText(message.body) : undefined}
      style={[styles.note, { backgroundColor, borderColor }]}
    >
      <View style={styles.header}>
        <Icon name="lock-outline" size={14} color="onNoteContainer" />
        <AppText
          variant="labelMedium"
          weight="semibold"
          color="onNoteContainer"
          style={styles.heading}
        >
          {heading.filter(Boolean).join(' · ')}
        </AppText>
        {isFromAssistant && <Icon name="creation" size={14} color="onNoteContainer" />}
        <AppText variant="labelSmall" weight="regular" color="onNoteContainer">
          {formatTime(message.createdAt)}
        </AppText>
        {message.status === 'queued' && <StatusIcon status="queued" color="onNoteContainer" />}
      </View>
      {message.attachment && (
        <MessageAttachment messageId={message.id} attachment={message.attachment} />
      )}
      <UploadProgress messageId={message.id} color="onNoteContainer" />
      <MessageText message={message} color="onSurface" />
      {message.status === 'failed' && <FailureDetails message={message} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: {
    borderRadius: radii.medium,
    borderWidth: 1,
    gap: spacing.xsmall,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
  heading: { flex: 1 },
});
