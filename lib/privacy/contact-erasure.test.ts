import { storeConversation, useInboxStore } from '@/lib/inbox/inbox-store';
import { enqueueMessage } from '@/lib/outbox/outbox-actions';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { publishEvent } from '@/lib/realtime/events';
import { startSession } from '@/lib/session/session-store';
import { getDraftKey, setDraftText, useDraftStore } from '@/lib/threads/draft-store';
import { getThread, updateThread } from '@/lib/threads/thread-store';
import { buildConversation } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { startContactErasure } from './contact-erasure';

const CONVERSATION_ID = 'erased-conversation';

function publishErasure() {
  const stopErasure = startContactErasure();
  publishEvent({
    id: 1,
    type: 'contact.erased',
    data: { contactId: 'contact', conversationIds: [CONVERSATION_ID] },
  });
  stopErasure();
}

test('removes only the conversations of the erased contact', () => {
  storeConversation(buildConversation({ id: CONVERSATION_ID }));
  storeConversation(buildConversation({ id: 'other-conversation' }));

  publishErasure();

  expect(Object.keys(useInboxStore.getState().conversationsById)).toEqual(['other-conversation']);
});

test('removes the cached thread', () => {
  updateThread(CONVERSATION_ID, {});

  publishErasure();

  expect(getThread(CONVERSATION_ID)).toBeUndefined();
});

test('removes drafts and unsent messages', async () => {
  startSession(buildSession());
  setDraftText(getDraftKey(CONVERSATION_ID, 'note'), 'Call her back');
  await enqueueMessage(CONVERSATION_ID, { kind: 'text', body: 'Hello' });

  publishErasure();

  expect(useDraftStore.getState().drafts).toEqual([]);
  expect(useOutboxStore.getState().items).toEqual([]);
});
