import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { MessageResponse } from '@/lib/api/generated';
import { useOutboxItem } from '@/lib/outbox/outbox-store';

const SCROLLED_UP_DISTANCE = 200;

/** Keep the latest message visible when the user sends one or the keyboard resizes the list. */
export function useThreadScroll(messages: MessageResponse[], focusedMessageId?: string) {
  const listRef = useRef<FlashListRef<MessageResponse>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const lastOutboxItemId = useOutboxItem(messages.at(-1)?.id ?? '')?.id;

  useEffect(() => {
    if (lastOutboxItemId) listRef.current?.scrollToEnd({ animated: true });
  }, [lastOutboxItemId]);

  function handleLoad() {
    const index = messages.findIndex(({ id }) => id === focusedMessageId);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(distanceToEnd > SCROLLED_UP_DISTANCE);
  }

  function handleLayout() {
    if (!isScrolledUp) listRef.current?.scrollToEnd({ animated: false });
  }

  function scrollToLatest() {
    listRef.current?.scrollToEnd({ animated: true });
  }

  return { listRef, isScrolledUp, handleLoad, handleScroll, handleLayout, scrollToLatest };
}
