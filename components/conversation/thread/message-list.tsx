import { FlashList } from '@shopify/flash-list';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextPageButton } from '@/components/inbox/next-page-button';
import { ScheduledMessageCard } from '@/components/templates/scheduled-message-card';
import { IconButton } from '@/components/ui/icon-button';
import { radii, shadows, spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { StoreLoader } from '@/hooks/use-store-loader';
import type { MessageResponse, ScheduledMessageResponse } from '@/lib/api/generated';
import { formatDayHeading } from '@/lib/format/dates';

import { MessageRow } from './message-row';
import { useThreadScroll } from './use-thread-scroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

type MessageListProps = {
  messages: MessageResponse[];
  scheduledMessages: ScheduledMessageResponse[];
  focusedMessageId?: string;
  olderPageLoader?: StoreLoader;
};

export function MessageList({
  messages,
  scheduledMessages,
  focusedMessageId,
  olderPageLoader,
}: MessageListProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [initialLatestTime] = useState(messages.at(-1)?.createdAt ?? now);
  const focusedIndex = messages.findIndex(({ id }) => id === focusedMessageId);
  const hasFocusedMessage = focusedIndex >= 0;
  const { listRef, isScrolledUp, handleScroll, handleLayout, scrollToLatest } = useThreadScroll(
    messages,
    !hasFocusedMessage,
  );

  function getDayHeading({ createdAt }: MessageResponse, index: number) {
    const previousMessage = messages[index - 1];
    if (previousMessage && isSameDay(previousMessage.createdAt, createdAt)) return undefined;
    return formatDayHeading(createdAt, now);
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        // initialScrollIndex applies only on mount, and a cached page may lack the message.
        key={String(hasFocusedMessage)}
        initialScrollIndex={hasFocusedMessage ? focusedIndex : undefined}
        ref={listRef}
        testID="message-list"
        data={messages}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.kind}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            dayHeading={getDayHeading(item, index)}
            isHighlighted={item.id === focusedMessageId}
            isNew={isAfter(item.createdAt, initialLatestTime)}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={
          olderPageLoader && (
            <NextPageButton label={t('conversation.olderMessages')} loader={olderPageLoader} />
          )
        }
        ListFooterComponent={
          scheduledMessages.length > 0 ? (
            <View onLayout={handleLayout}>
              {scheduledMessages.map((message) => (
                <ScheduledMessageCard key={message.id} message={message} />
              ))}
            </View>
          ) : null
        }
        onStartReached={olderPageLoader?.reload}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {isScrolledUp && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-double-down"
            fill="primaryContainer"
            color="accent"
            accessibilityLabel={t('conversation.jumpToLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: {
    ...shadows.floating,
    borderRadius: radii.full,
    bottom: spacing.medium,
    position: 'absolute',
    right: spacing.medium,
  },
});
