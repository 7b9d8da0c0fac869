import { navigationRef } from '@/lib/navigation/navigation-ref';

/** Whether the thread of `conversationId` is the current screen. */
export function isConversationOpen(conversationId: unknown): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params: object = route?.params ?? {};
  return (
    route?.name === 'Conversation' &&
    'conversationId' in params &&
    params.conversationId === conversationId
  );
}
