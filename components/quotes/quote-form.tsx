import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { spacing } from '@/constants/theme';
import { formatContactName } from '@/lib/directory/display-names';
import { useCachedConversation } from '@/lib/inbox/inbox-store';

import { CurrencyRow } from './currency-row';
import { QuoteLines } from './quote-lines';
import { QuoteStatusTag } from './quote-status-tag';
import { TotalsCard } from './totals-card';
import { useQuoteForm, type QuoteDraft } from './use-quote-form';

type QuoteFormProps = { draft: QuoteDraft };

export function QuoteForm({ draft }: QuoteFormProps) {
  const { t } = useTranslation();
  const contact = useCachedConversation(draft.conversationId)?.contact;
  const { control, quote, ...editor } = useQuoteForm(draft);

  return (
    <FormScreen
      title={quote ? t('quotes.numbered', { number: quote.number }) : t('quotes.create')}
      subtitle={contact && formatContactName(contact)}
      actions={
        quote && (
          <>
            <QuoteStatusTag status={quote.status} />
            <DeleteButton
              question={{ title: t('quotes.editor.deleteTitle') }}
              isLoading={editor.isDeleting}
              onConfirm={editor.deleteDraft}
            />
          </>
        )
      }
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={t('quotes.editor.save')}
            isLoading={editor.isSaving}
            onPress={editor.saveDraft}
          />
          <Button
            icon="file-eye-outline"
            label={t('quotes.editor.preview')}
            isLoading={editor.isOpeningPreview}
            onPress={editor.openPreview}
            style={styles.mainButton}
          />
        </View>
      }
    >
      {quote?.isAiDraft && (
        <Banner
          tone="primary"
          icon="creation"
          title={t('quotes.editor.aiTitle')}
          message={t('quotes.editor.aiMessage')}
        />
      )}
      <QuoteLines
        control={control}
        expandedIndex={editor.expandedIndex}
        onExpand={editor.setExpandedIndex}
      />
      <TotalsCard control={control} />
      <CurrencyRow control={control} initialCurrency={draft.input.currency} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  mainButton: { flexGrow: 1 },
});
