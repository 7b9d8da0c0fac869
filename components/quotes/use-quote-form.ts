import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createQuote, updateQuote, type QuoteResponse } from '@/lib/api/generated';
import { deleteQuoteMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { quoteSchema, type QuoteInput, type QuoteOutput } from '@/lib/quotes/quote-schema';

/** `quote` is undefined until the draft is saved for the first time. */
export type QuoteDraft = { conversationId: string; quote?: QuoteResponse; input: QuoteInput };
export type QuoteControl = Control<QuoteInput, unknown, QuoteOutput>;

export function useQuoteForm(draft: QuoteDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [quote, setQuote] = useState(draft.quote);
  const [quoteId] = useState(() => draft.quote?.id ?? randomUUID());
  const [expandedIndex, setExpandedIndex] = useState(draft.quote ? undefined : 0);
  const form = useForm({
    resolver: zodResolver(quoteSchema),
    defaultValues: draft.input,
    mode: 'onTouched',
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const deletion = useMutation({ ...deleteQuoteMutation(), onSuccess: () => leaveScreen() });
  const saving = useMutation({
    async mutationFn({ body }: { body: QuoteOutput; isForPreview: boolean }) {
      const savedInput = form.getValues();
      const { data } = await (quote
        ? updateQuote({ path: { quote_id: quoteId }, body })
        : createQuote({
            path: { conversation_id: draft.conversationId },
            body: { ...body, id: quoteId },
          }));
      setQuote(data);
      form.reset(savedInput, { keepValues: true });
    },
    onSuccess(_, { isForPreview }) {
      if (isForPreview) return navigation.navigate('QuotePreview', { quoteId });
      showToast(t('quotes.editor.saved'));
      leaveScreen();
    },
  });

  function showInvalidLine(index: number) {
    playHaptic('error');
    showToast(t('quotes.editor.checkLine', { position: index + 1 }), { type: 'error' });
    setExpandedIndex(index);
  }

  function handleErrors({ lines }: FieldErrors<QuoteInput>) {
    showInvalidLine(form.getValues('lines').findIndex((_, index) => lines?.[index]));
  }

  function saveAndPreview(body: QuoteOutput) {
    const index = body.lines.findIndex((line) => line.unitPrice === null);
    if (index === -1) return saving.mutate({ body, isForPreview: true });
    form.setError(`lines.${index}.unitPrice`, { message: t('quotes.rules.missingPrice') });
    showInvalidLine(index);
  }

  return {
    control: form.control,
    quote,
    expandedIndex,
    setExpandedIndex,
    saveDraft: form.handleSubmit(
      (body) => saving.mutate({ body, isForPreview: false }),
      handleErrors,
    ),
    openPreview: form.handleSubmit(saveAndPreview, handleErrors),
    deleteDraft: () => deletion.mutate({ path: { quote_id: quoteId } }),
    isSaving: saving.isPending && !saving.variables.isForPreview,
    isOpeningPreview: saving.isPending && saving.variables.isForPreview,
    isDeleting: deletion.isPending,
  };
}
