import { MediaViewerScreen } from '@/components/attachments/media-viewer-screen';
import { ContactScreen } from '@/components/contacts/contact-screen';
import { NewConversationScreen } from '@/components/contacts/new-conversation-screen';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { LabelEditorScreen } from '@/components/labels/label-editor-screen';
import { LabelsScreen } from '@/components/labels/labels-screen';
import { SearchScreen } from '@/components/search/search-screen';

export const inboxScreens = {
  Conversation: ConversationScreen,
  NewConversation: NewConversationScreen,
  Contact: ContactScreen,
  Search: SearchScreen,
  MediaViewer: MediaViewerScreen,
  Labels: LabelsScreen,
  LabelEditor: LabelEditorScreen,
};
