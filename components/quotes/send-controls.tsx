import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateSendSheet } from '@/components/templates/template-send-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useCurrentTime } from '@/hooks/use-current-time';
import type {
  ConversationResponse,
  QuoteDocumentResponse,
  TemplateSelection,
} from '@/lib/api/generated';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { getRemainingWindowMinutes } from '@/lib/inbox/service-window';
import { sendQuotePdf } from '@/lib/quotes/quote-pdf';
import { getTemplateValues } from '@/lib/templates/template-input';

import { useSendBlocker } from './use-send-blocker';

export type SendControlsProps = {
  document: QuoteDocumentResponse;
  conversation: ConversationResponse;
  onSendError: () => void;
};

export function SendControls({ document, conversation, onSendError }: SendControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWindowOpen =
    getRemainingWindowMinutes(conversation.lastCustomerMessageAt, useCurrentTime()) > 0;
  const blocker = useSendBlocker(document, conversation.numberId, isWindowOpen);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sending = useMutation({ mutationFn: () => sendAndLeave() });

  async function sendAndLeave(template?: TemplateSelection) {
    try {
      await sendQuotePdf(document, template);
    } catch (error) {
      playHaptic('error');
      onSendError();
      throw error;
    }
    playHaptic('success');
    showToast(t('quotes.preview.sent'));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Conversation', { conversationId: conversation.id }));
    }
  }

  return (
    <>
      {blocker && <Banner tone="warning" icon="alert-outline" {...blocker} />}
      <Button
        icon="send"
        label={t('quotes.preview.send')}
        isDisabled={blocker !== undefined}
        isLoading={sending.isPending}
        onPress={() => (isWindowOpen ? sending.mutate() : setIsSheetVisible(true))}
      />
      <TemplateSendSheet
        conversation={conversation}
        quoteNumber={document.quote.number}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        onSubmit={({ template, variables }) =>
          sendAndLeave({ templateId: template.id, variables: getTemplateValues(variables) })
        }
      />
    </>
  );
}
