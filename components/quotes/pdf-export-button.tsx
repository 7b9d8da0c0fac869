import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { QuoteDocumentResponse } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { getQuotePdf } from '@/lib/quotes/quote-pdf';

type PdfExportButtonProps = { document: QuoteDocumentResponse };

export function PdfExportButton({ document }: PdfExportButtonProps) {
  const { t } = useTranslation();
  const { fileStorage } = getServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sharing = useMutation({
    mutationFn: async () => fileStorage.shareFile(await getQuotePdf(document)),
  });
  const saving = useMutation({
    mutationFn: async () => fileStorage.saveFile(await getQuotePdf(document)),
    onSuccess: (isSaved) => isSaved && showToast(t('common.saved')),
  });

  return (
    <>
      <IconButton
        icon="export-variant"
        accessibilityLabel={t('quotes.preview.share')}
        isLoading={sharing.isPending || saving.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={document.filename}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        actions={[
          { title: t('files.share'), icon: 'share-variant-outline', onPress: sharing.mutate },
          { title: t('files.save'), icon: 'tray-arrow-down', onPress: saving.mutate },
        ]}
      />
    </>
  );
}
