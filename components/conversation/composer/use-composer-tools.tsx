import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteSheet } from '@/components/quotes/quote-sheet';
import { TemplateSendSheet } from '@/components/templates/template-send-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { ConversationResponse } from '@/lib/api/generated';
import { sendTemplate } from '@/lib/templates/send-template';
import { useTemplates } from '@/lib/templates/template-store';

/**
 * The template and quote buttons, and their sheets. The composer renders `sheets` apart from
 * `buttons`, so that a sheet keeps its input when the service window opens or closes.
 */
export function useComposerTools(conversation: ConversationResponse, isWindowOpen: boolean) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'template' | 'quote'>();
  const closeSheet = () => setOpenSheet(undefined);
  // Loading the templates before the sheet opens makes them available offline.
  useTemplates();

  const quoteButton = (
    <IconButton
      icon="currency-eur"
      iconSize={22}
      accessibilityLabel={t('quotes.title')}
      onPress={() => setOpenSheet('quote')}
    />
  );
  const buttons = isWindowOpen ? (
    <>
      <IconButton
        icon="text-box-outline"
        iconSize={22}
        accessibilityLabel={t('templates.picker.open')}
        onPress={() => setOpenSheet('template')}
      />
      {quoteButton}
    </>
  ) : (
    <>
      {quoteButton}
      <Button
        label={t('templates.picker.open')}
        isCompact
        onPress={() => setOpenSheet('template')}
      />
    </>
  );
  const sheets = (
    <>
      <TemplateSendSheet
        conversation={conversation}
        isVisible={openSheet === 'template'}
        onDismiss={closeSheet}
        onSubmit={(submission) => sendTemplate(conversation.id, submission)}
      />
      <QuoteSheet
        conversationId={conversation.id}
        isVisible={openSheet === 'quote'}
        onDismiss={closeSheet}
      />
    </>
  );
  return { buttons, sheets };
}
