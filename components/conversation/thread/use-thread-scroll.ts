import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { MessageResponse } from '@/lib/api/generated';
import { useOutboxItem } from '@/lib/outbox/outbox-store';

const SCROLLED_UP_DISTANCE = 200;

/** Keep the latest message visible when the user sends one or the keyboard resizes the list. */
export function useThreadScroll(messages: MessageResponse[], startsAtEnd: boolean) {
  const listRef = useRef<FlashListRef<MessageResponse>>(null);
  const isAtEnd = useRef(startsAtEnd);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const lastOutboxItemId = useOutboxItem(messages.at(-1)?.id ?? '')?.id;

  useEffect(() => {
    if (lastOutboxItemId) listRef.current?.scrollToEnd({ animated: true });
  }, [lastOutboxItemId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = distanceToEnd <= SCROLLED_UP_DISTANCE;
    setIsScrolledUp(!isAtEnd.current);
  }

  function handleLayout() {
    if (isAtEnd.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function scrollToLatest() {
    listRef.current?.scrollToEnd({ animated: true });
  }

  return { listRef, isScrolledUp, handleScroll, handleLayout, scrollToLatest };
}
