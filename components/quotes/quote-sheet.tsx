import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AiQuoteRow } from '@/components/assistant/ai-quote-row';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ListSkeleton } from '@/components/ui/list-skeleton';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import type { QuoteResponse } from '@/lib/api/generated';
import { listQuotesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';
import { formatShortDate } from '@/lib/format/dates';
import { formatMoney } from '@/lib/quotes/decimals';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

import { QuoteStatusTag } from './quote-status-tag';

type QuoteSheetProps = { conversationId: string; isVisible: boolean; onDismiss: () => void };

export function QuoteSheet({ conversationId, isVisible, onDismiss }: QuoteSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAiQuotes = useIsFeatureEnabled('aiQuotes');
  const options = listQuotesOptions({ path: { conversation_id: conversationId } });
  const query = useQuery({ ...options, enabled: isVisible });
  const quotes = query.data?.items ?? [];
  useInvalidateOnEvents(['quote.updated'], options.queryKey);

  function openQuote(quote?: QuoteResponse) {
    onDismiss();
    if (quote?.status === 'sent') navigation.navigate('QuotePreview', { quoteId: quote.id });
    else navigation.navigate('QuoteEditor', { conversationId, quoteId: quote?.id });
  }

  return (
    <BottomSheet title={t('quotes.title')} isVisible={isVisible} onDismiss={onDismiss}>
      <RowGroup>
        <SettingsRow icon="plus" title={t('quotes.create')} onPress={() => openQuote()} />
        {hasAiQuotes && <AiQuoteRow conversationId={conversationId} onDrafted={openQuote} />}
      </RowGroup>
      <ErrorBanner title={t('quotes.listFailed')} error={query.error} onRetry={query.refetch} />
      {query.isPending && <ListSkeleton rowCount={1} />}
      {quotes.length > 0 && (
        <Section title={t('quotes.inConversation')}>
          <RowGroup>
            {quotes.map((quote) => (
              <SettingsRow
                key={quote.id}
                icon={quote.status === 'sent' ? 'file-pdf-box' : 'file-document-edit-outline'}
                tone={quote.status === 'sent' ? 'error' : 'primary'}
                title={t('quotes.numbered', { number: quote.number })}
                subtitle={`${formatMoney(quote.total, quote.currency)} · ${formatShortDate(quote.sentAt ?? quote.createdAt)}`}
                trailing={<QuoteStatusTag status={quote.status} />}
                onPress={() => openQuote(quote)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </BottomSheet>
  );
}
