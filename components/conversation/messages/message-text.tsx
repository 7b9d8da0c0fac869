import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';
import { useBusinessNumber, useDirectoryStore } from '@/lib/directory/directory-store';
import { copyText } from '@/lib/feedback/clipboard';
import { useInboxStore } from '@/lib/inbox/inbox-store';
import { findMentions } from '@/lib/threads/mentions';
import { splitTextSpans, type TextSpan } from '@/lib/threads/text-spans';

import { getBubblePalette } from './bubble-palette';
import { openLink, showPhoneNumberActions } from './text-actions';

type MessageTextProps = { message: MessageResponse; text?: string; color?: ColorToken };

/** The text of `message`, with tappable links and phone numbers, and highlighted mentions. */
export function MessageText({
  message,
  text = message.body,
  color = getBubblePalette(message).text,
}: MessageTextProps) {
  const { t } = useTranslation();
  const { conversationId, mentionedUserIds } = message;
  const numberId = useInboxStore((state) => state.conversationsById[conversationId]?.numberId);
  const country = useBusinessNumber(numberId)?.country;
  const users = useDirectoryStore((state) => state.users);
  const spans = useMemo(() => {
    const mentionedUsers = users.filter((user) => mentionedUserIds?.includes(user.id));
    return splitTextSpans(text, findMentions(text, mentionedUsers), country);
  }, [text, users, mentionedUserIds, country]);
  if (!text) return null;

  function renderSpan(span: TextSpan, index: number) {
    switch (span.type) {
      case 'plain':
        return span.text;
      case 'mention':
        return (
          <AppText key={index} weight="semibold" color="onNoteContainer">
            {span.text}
          </AppText>
        );
      case 'link':
      case 'phone':
        return (
          <Text
            key={index}
            role="link"
            onPress={() =>
              span.type === 'link' ? openLink(span.url) : showPhoneNumberActions(span.phoneE164)
            }
            onLongPress={() => copyText(span.text)}
            style={styles.link}
          >
            {span.text}
          </Text>
        );
    }
  }

  return (
    <AppText
      color={color}
      accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
      onAccessibilityAction={() => copyText(text)}
    >
      {spans.map(renderSpan)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
