import { randomUUID } from 'node:crypto';

import type {
  ContactResponse,
  ConversationResponse,
  MessageResponse,
  NumberResponse,
} from '@/lib/api/generated';

export function buildContact(overrides: Partial<ContactResponse> = {}): ContactResponse {
  return {
    id: randomUUID(),
    name: 'Anna Weber',
    phoneE164: '+31612345678',
    address: null,
    isOptedOut: false,
    language: 'en',
    ...overrides,
  };
}

/** Build an unassigned conversation whose 24-hour window is open. */
export function buildConversation({
  contactName = 'Anna Weber',
  ...overrides
}: Partial<ConversationResponse> & { contactName?: string | null } = {}): ConversationResponse {
  const contact = overrides.contact ?? buildContact({ name: contactName });
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    numberId: 'number-service',
    contactId: contact.id,
    contact,
    status: 'new',
    assigneeId: null,
    labelIds: [],
    followerIds: [],
    unreadMentionUserIds: [],
    unreadCount: 0,
    lastMessage: null,
    lastCustomerMessageAt: now,
    lastActivityAt: now,
    version: 1,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    id: randomUUID(),
    conversationId: 'conversation-anna',
    direction: 'in',
    kind: 'text',
    body: 'The boiler is leaking',
    bodyOriginal: null,
    langOriginal: null,
    authorType: 'customer',
    authorId: null,
    providerMessageId: null,
    status: 'delivered',
    errorCode: null,
    createdAt: new Date().toISOString(),
    providerSentAt: null,
    attachment: null,
    location: null,
    contactCards: null,
    activity: null,
    quotedMessage: null,
    mentionedUserIds: null,
    reaction: null,
    version: 1,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return buildMessage({
    direction: 'out',
    body: 'We are on our way',
    authorType: 'user',
    authorId: 'user-sanne',
    status: 'sent',
    ...overrides,
  });
}

export function buildNumber(overrides: Partial<NumberResponse> = {}): NumberResponse {
  return {
    id: 'number-service',
    orgId: 'org-maasveld',
    name: 'Service NL',
    e164: '+31201234567',
    country: 'NL',
    language: 'nl',
    timezone: 'Europe/Amsterdam',
    aiMode: 'never',
    status: 'active',
    errorCode: null,
    waBusinessAccountId: '1001',
    waPhoneNumberId: '2001',
    ...overrides,
  };
}

/** Build a past timestamp that is `offsetSeconds` after a fixed origin. */
export function buildTimestamp(offsetSeconds: number): string {
  return new Date(Date.UTC(2026, 0, 5, 12, 0, offsetSeconds)).toISOString();
}
