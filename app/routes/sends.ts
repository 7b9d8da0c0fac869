import { BroadcastScreen } from '@/components/broadcasts/broadcast-screen';
import { BroadcastsScreen } from '@/components/broadcasts/broadcasts-screen';
import { NewBroadcastScreen } from '@/components/broadcasts/new-broadcast-screen';
import { QuoteEditorScreen } from '@/components/quotes/quote-editor-screen';
import { QuotePreviewScreen } from '@/components/quotes/quote-preview-screen';
import { NewTemplateScreen } from '@/components/templates/new-template-screen';
import { TemplatesScreen } from '@/components/templates/templates-screen';

export const sendScreens = {
  Broadcasts: BroadcastsScreen,
  Broadcast: BroadcastScreen,
  NewBroadcast: NewBroadcastScreen,
  QuoteEditor: QuoteEditorScreen,
  QuotePreview: QuotePreviewScreen,
};

export const adminTemplateScreens = {
  Templates: TemplatesScreen,
  NewTemplate: NewTemplateScreen,
};
