import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import type { QuoteResponse } from '@/lib/api/generated';
import { draftQuoteWithAiMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { INFERENCE_TIMEOUT_MS, useIsAssistantMissing } from '@/lib/assistant/availability';

type AiQuoteRowProps = { conversationId: string; onDrafted: (quote: QuoteResponse) => void };

export function AiQuoteRow({ conversationId, onDrafted }: AiQuoteRowProps) {
  const { t } = useTranslation();
  const isMissing = useIsAssistantMissing();
  const drafting = useMutation(draftQuoteWithAiMutation({ timeout: INFERENCE_TIMEOUT_MS }));

  return (
    <SettingsRow
      icon="creation"
      title={t(drafting.isPending ? 'assistant.drafting' : 'assistant.draftQuote')}
      subtitle={t(isMissing ? 'assistant.notConfigured' : 'assistant.draftQuoteHint')}
      isDisabled={isMissing || drafting.isPending}
      onPress={() =>
        drafting.mutate({ path: { conversation_id: conversationId } }, { onSuccess: onDrafted })
      }
    />
  );
}
