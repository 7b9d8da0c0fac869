import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiErrorCode } from '@/lib/api/api-error';
import type { CreateMessageData } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/file-storage';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

export type MessageRequest = CreateMessageData['body'];

type WithoutIds<Request> = Request extends unknown ? Omit<Request, 'id' | 'attachmentId'> : never;

/** What the user composed. prepareRequest turns it into a MessageRequest. */
export type OutboxContent = WithoutIds<MessageRequest> & {
  /** For a template, the filled text, which is shown but not sent. */
  body?: string;
};

export type OutboxItem = {
  /** Becomes the id of the message, which makes repeated requests idempotent. */
  id: string;
  conversationId: string;
  authorId: string;
  createdAt: string;
  content: OutboxContent;
  /** Describes the file that FileStorage retains under `id`. */
  file?: Omit<LocalFile, 'uri'>;
  /** Set once `file` has been uploaded. */
  attachmentId?: string;
  /** Set if the body must be translated before it is sent. */
  targetLanguage?: string;
  /** Set once the body has been translated. */
  translatedFields?: { body: string; bodyOriginal?: string; langOriginal?: string };
  /** Set when the server refused the item. It is then sent again only if the user retries it. */
  errorCode?: ApiErrorCode;
};

/** `items` holds the messages that the server has not stored yet, oldest first. */
type OutboxState = { items: OutboxItem[] };

export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ items: [] }), {
    name: 'crewline.outbox',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateOutboxItem(itemId: string, changes: Partial<OutboxItem>): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

export function removeOutboxItem(itemId: string): void {
  const { items } = useOutboxStore.getState();
  const remainingItems = items.filter((item) => item.id !== itemId);
  if (remainingItems.length < items.length) useOutboxStore.setState({ items: remainingItems });
}

export function useOutboxItem(itemId: string): OutboxItem | undefined {
  return useOutboxStore((state) => state.items.find((item) => item.id === itemId));
}

subscribeToSessionEnd((reason) => {
  if (reason !== 'expired') useOutboxStore.setState({ items: [] });
});
