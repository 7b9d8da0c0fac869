import { CallbackEditorScreen } from '@/components/agenda/callback-editor-screen';
import { KnowledgeEditorScreen } from '@/components/knowledge/knowledge-editor-screen';
import { KnowledgeScreen } from '@/components/knowledge/knowledge-screen';

export const agendaScreens = {
  CallbackEditor: CallbackEditorScreen,
};

export const adminKnowledgeScreens = {
  Knowledge: KnowledgeScreen,
  KnowledgeEditor: KnowledgeEditorScreen,
};
