import { act } from '@testing-library/react-native';

import type { ConversationResponse, MessageResponse, ServerFrame } from '@/lib/api/generated';
import { publishEvent } from '@/lib/realtime/events';

import { FakeHttpError, fakeServer, type FakeRequest } from './fake-server';
import { buildReply } from './inbox-factories';
import { buildUser } from './session-factories';

const USER_ID = buildUser().id;

/** The server's folder rules, stated independently of the app's. */
const FOLDER_RULES: Record<string, (conversation: ConversationResponse) => boolean> = {
  new: ({ status, assigneeId }) => status !== 'closed' && !assigneeId,
  assignedToMe: ({ status, assigneeId }) => status !== 'closed' && assigneeId === USER_ID,
  assigned: ({ status, assigneeId }) => status !== 'closed' && Boolean(assigneeId),
  following: ({ followerIds }) => followerIds.includes(USER_ID),
  mentions: ({ unreadMentionUserIds }) => unreadMentionUserIds.includes(USER_ID),
  closed: ({ status }) => status === 'closed',
};

type FakeInboxContent = {
  conversations?: ConversationResponse[];
  messages?: MessageResponse[];
  pageSize?: number;
};

/** Serves the conversation and message routes of `fakeServer` from memory. It emits no events. */
export class FakeInbox {
  conversations: ConversationResponse[];
  messages: MessageResponse[];
  private pageSize: number;

  constructor({ conversations = [], messages = [], pageSize = 30 }: FakeInboxContent = {}) {
    this.conversations = [...conversations];
    this.messages = [...messages];
    this.pageSize = pageSize;
    this.registerRoutes();
  }

  updateConversation(id: string, changes: Partial<ConversationResponse>): ConversationResponse {
    const previous = this.getConversation(id);
    const updated = { ...previous, ...changes, version: previous.version + 1 };
    this.conversations = this.conversations.map((entry) => (entry === previous ? updated : entry));
    return updated;
  }

  listConversations({ cursor, ...query }: Record<string, string | undefined>) {
    return this.getPage(
      this.filterConversations(query),
      (entry) => entry.lastActivityAt + entry.id,
      cursor,
    );
  }

  filterConversations({ folder = '', numberId, labelId }: Record<string, string | undefined>) {
    return this.conversations
      .filter((entry) => FOLDER_RULES[folder]?.(entry))
      .filter((entry) => !numberId || entry.numberId === numberId)
      .filter((entry) => !labelId || entry.labelIds.includes(labelId));
  }

  private getConversation(id: string): ConversationResponse {
    const conversation = this.conversations.find((entry) => entry.id === id);
    if (!conversation) throw new FakeHttpError({ status: 404, code: 'not_found' });
    return conversation;
  }

  private getPage<Item>(allItems: Item[], getCursor: (item: Item) => string, cursor?: string) {
    const remainingItems = allItems
      .filter((item) => !cursor || getCursor(item) < cursor)
      .sort((first, second) => (getCursor(first) < getCursor(second) ? 1 : -1));
    const items = remainingItems.slice(0, this.pageSize);
    const lastItem = remainingItems.length > items.length ? items.at(-1) : undefined;
    return { items, nextCursor: lastItem ? getCursor(lastItem) : null };
  }

  private registerRoutes(): void {
    const getId = ({ path }: FakeRequest) => path.split('/')[2] ?? '';
    const applyBody = (request: FakeRequest) =>
      this.updateConversation(getId(request), request.body);

    fakeServer.setResponse('GET /conversations', ({ query }) => this.listConversations(query));
    fakeServer.setResponse('GET /conversations/:id', (request) =>
      this.getConversation(getId(request)),
    );
    fakeServer.setResponse('GET /conversations/counts', ({ query }) =>
      Object.fromEntries(
        Object.keys(FOLDER_RULES).map((folder) => [
          folder,
          this.filterConversations({ ...query, folder }).length,
        ]),
      ),
    );
    fakeServer.setResponse('PATCH /conversations/:id', applyBody);
    fakeServer.setResponse('PUT /conversations/:id/assignee', applyBody);
    fakeServer.setResponse('POST /conversations/:id/read', (request) =>
      this.updateConversation(getId(request), { unreadCount: 0 }),
    );
    fakeServer.setResponse('GET /conversations/:id/messages', (request) => {
      const thread = this.messages.filter((message) => message.conversationId === getId(request));
      return this.getPage(
        thread,
        (message) => message.createdAt + message.id,
        request.query.cursor,
      );
    });
    fakeServer.setResponse('POST /conversations/:id/messages', (request) => {
      const message = buildReply({
        ...request.body,
        conversationId: getId(request),
        status: 'queued',
      });
      if (!this.messages.some(({ id }) => id === message.id)) this.messages.push(message);
      return message;
    });
  }
}

/** Deliver `frame` to the stores and hooks as the socket would, and wait for the renders. */
export async function emitEvent(frame: ServerFrame): Promise<void> {
  await act(async () => publishEvent(frame));
}
