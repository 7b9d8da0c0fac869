import { useSessionUser } from '@/hooks/use-session-user';
import type { MessageResponse } from '@/lib/api/generated';
import { getReaderSummary } from '@/lib/calls/call-labels';
import { getReaderText } from '@/lib/translation/message-texts';

/** Return a voicemail's summary, or else its transcript, in the reader's language. */
export function useVoicemailText(message: MessageResponse | null | undefined): string {
  const { language } = useSessionUser();
  if (!message?.call) return '';
  return getReaderSummary(message.call, language) ?? getReaderText(message, language);
}
