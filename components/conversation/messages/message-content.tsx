import { CallMessage } from '@/components/calls/call-message';
import { QuoteMessage } from '@/components/quotes/quote-message';
import { TemplateMessage } from '@/components/templates/template-message';
import type { MessageResponse } from '@/lib/api/generated';

import { ActivityLine } from './activity-line';
import { ContactsMessage } from './contacts-message';
import { LocationMessage } from './location-message';
import { MediaMessage } from './media-message';
import { NoteMessage } from './note-message';
import { TextMessage } from './text-message';
import { UnsupportedMessage } from './unsupported-message';

type MessageContentProps = { message: MessageResponse };

export function MessageContent({ message }: MessageContentProps) {
  switch (message.kind) {
    case 'text':
      return <TextMessage message={message} />;
    case 'media':
      return <MediaMessage message={message} />;
    case 'template':
      return <TemplateMessage message={message} />;
    case 'quote':
      return <QuoteMessage message={message} />;
    case 'location':
      return <LocationMessage message={message} />;
    case 'contacts':
      return <ContactsMessage message={message} />;
    case 'call':
    case 'voicemail':
      return <CallMessage message={message} />;
    case 'note':
      return <NoteMessage message={message} />;
    case 'activity':
      return <ActivityLine message={message} />;
    default:
      // A kind without a case fails the type check. A kind from a newer server gets the placeholder.
      message.kind satisfies 'unsupported';
      return <UnsupportedMessage message={message} />;
  }
}
