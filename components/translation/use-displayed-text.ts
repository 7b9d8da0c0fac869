import { useState } from 'react';

import { useSessionUser } from '@/hooks/use-session-user';
import type { MessageResponse } from '@/lib/api/generated';
import { getMessageTexts } from '@/lib/translation/message-texts';

export type DisplayedText = {
  text: string;
  hasTranslation: boolean;
  isOriginal: boolean;
  toggleVersion: () => void;
};

/** An incoming message starts in the reader's language, and an outgoing one as it was sent. */
export function useDisplayedText(message: MessageResponse): DisplayedText {
  const texts = getMessageTexts(message, useSessionUser().language);
  // An id instead of a flag, because FlashList reuses a row's state for other messages.
  const [toggledId, setToggledId] = useState<string>();
  const isToggled = toggledId === message.id;
  const startsAsOriginal = message.direction === 'out' && !message.bodyOriginal;
  const isOriginal = startsAsOriginal !== isToggled;

  return {
    text: (isOriginal ? texts?.original : texts?.translation) ?? message.body,
    hasTranslation: texts !== undefined,
    isOriginal,
    toggleVersion: () => setToggledId(isToggled ? undefined : message.id),
  };
}
