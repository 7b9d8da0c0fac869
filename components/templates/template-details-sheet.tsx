import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { DeleteButton } from '@/components/ui/delete-button';
import type { TemplateResponse } from '@/lib/api/generated';
import { deleteTemplateMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { formatLanguageName } from '@/lib/format/languages';
import { formatIdentifier, formatUnavailableReason } from '@/lib/templates/template-labels';
import { TEMPLATES_QUERY_KEY } from '@/lib/templates/template-store';

import { TemplatePreview } from './template-preview';

type TemplateDetailsSheetProps = {
  template: TemplateResponse;
  isVisible: boolean;
  onDismiss: () => void;
};

export function TemplateDetailsSheet({
  template,
  isVisible,
  onDismiss,
}: TemplateDetailsSheetProps) {
  const { t } = useTranslation();
  const name = formatIdentifier(template.name);
  const deletion = useMutation({
    ...deleteTemplateMutation(),
    meta: { invalidates: [TEMPLATES_QUERY_KEY] },
    onSuccess() {
      onDismiss();
      showToast(t('templates.deletion.done'));
    },
  });

  return (
    <BottomSheet
      title={name}
      subtitle={`${formatLanguageName(template.language)} · ${t(`templates.categories.${template.category}`)}`}
      isVisible={isVisible}
      onDismiss={onDismiss}
      actions={
        <DeleteButton
          question={{
            title: t('templates.deletion.title', { name }),
            message: t('templates.deletion.message'),
          }}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: { template_id: template.id } })}
        />
      }
    >
      {!template.isSendable && (
        <Banner
          tone={template.providerStatus === 'rejected' ? 'error' : 'warning'}
          icon="information-outline"
          title={t(`templates.statuses.${template.providerStatus}`)}
          message={formatUnavailableReason(template)}
        />
      )}
      <TemplatePreview template={template} values={template.examples} />
    </BottomSheet>
  );
}
