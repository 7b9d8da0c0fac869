import { screen, waitFor } from '@testing-library/react-native';

import { ConversationScreen } from '@/components/conversation/conversation-screen';
import type { ConversationResponse, MessageResponse } from '@/lib/api/generated';

import { FakeInbox } from './fake-inbox';
import { buildConversation, buildMessage } from './inbox-factories';
import { renderWithProviders, type RenderOptions } from './render-with-providers';

export const CONVERSATION_ID = 'conversation-anna';

type ConversationOptions = RenderOptions & {
  conversation?: Partial<ConversationResponse>;
  messages?: MessageResponse[];
};

/** Render the conversation screen against a FakeInbox, and wait for its messages. */
export async function renderConversation({
  conversation,
  messages = [buildMessage()],
  ...renderOptions
}: ConversationOptions = {}) {
  const conversations = [buildConversation({ ...conversation, id: CONVERSATION_ID })];
  const inbox = new FakeInbox({ conversations, messages });
  const { onNavigate } = await renderWithProviders(
    <ConversationScreen route={{ params: { conversationId: CONVERSATION_ID } }} />,
    renderOptions,
  );
  // FlashList mounts its rows over several frames.
  await waitFor(() =>
    expect(screen.queryAllByTestId('message-row').length).toBeGreaterThanOrEqual(messages.length),
  );
  return { inbox, onNavigate };
}
