/** Keeps a response that was in flight during an erasure from caching the conversation again. */
export const erasedConversationIds = new Set<string>();
