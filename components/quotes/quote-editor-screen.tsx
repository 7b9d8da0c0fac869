import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/query-screen';
import { getQuote, getQuoteDefaults } from '@/lib/api/generated';
import { formatDecimal } from '@/lib/quotes/decimals';
import { createBlankLine, formatLineInput } from '@/lib/quotes/quote-schema';

import { QuoteForm } from './quote-form';
import type { QuoteDraft } from './use-quote-form';

async function loadDraft(conversationId: string, quoteId?: string): Promise<QuoteDraft> {
  if (quoteId) {
    const { data: quote } = await getQuote({ path: { quote_id: quoteId } });
    return {
      conversationId,
      quote,
      input: { currency: quote.currency, lines: quote.lines.map(formatLineInput) },
    };
  }
  const { data } = await getQuoteDefaults({ path: { conversation_id: conversationId } });
  return {
    conversationId,
    input: { currency: data.currency, lines: [createBlankLine(formatDecimal(data.vatPct))] },
  };
}

type QuoteEditorScreenProps = StaticScreenProps<{ conversationId: string; quoteId?: string }>;

export function QuoteEditorScreen({ route }: QuoteEditorScreenProps) {
  const { conversationId, quoteId } = route.params;
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['quoteDraft', conversationId, quoteId],
    queryFn: () => loadDraft(conversationId, quoteId),
    // The form copies the draft once, so it must never start from a cached one.
    gcTime: 0,
    staleTime: Infinity,
  });

  if (query.data) return <QuoteForm key={quoteId} draft={query.data} />;
  return (
    <QueryScreen title={t('quotes.quote')} query={query} errorTitle={t('quotes.loadFailed')}>
      {() => null}
    </QueryScreen>
  );
}
