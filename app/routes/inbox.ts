import { ConversationScreen } from '@/components/conversation/conversation-screen';

export const inboxScreens = {
  Conversation: ConversationScreen,
};
