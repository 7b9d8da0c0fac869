import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { NumberResponse } from '@/lib/api/generated';
import { createStarterTemplatesMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/feedback/toasts';
import { formatLanguageName } from '@/lib/format/languages';
import { TEMPLATES_QUERY_KEY } from '@/lib/templates/template-store';

type StarterBannerProps = { number: NumberResponse; language: string };

export function StarterBanner({ number, language }: StarterBannerProps) {
  const { t } = useTranslation();
  const submission = useMutation({
    ...createStarterTemplatesMutation(),
    meta: { invalidates: [TEMPLATES_QUERY_KEY] },
    onSuccess: () => showToast(t('templates.starters.submitted')),
  });

  return (
    <Banner
      tone="primary"
      icon="text-box-plus-outline"
      title={t('templates.starters.title', { language: formatLanguageName(language) })}
      message={t('templates.starters.message')}
      action={{
        label: t('templates.starters.submit'),
        isLoading: submission.isPending,
        onPress: () => submission.mutate({ body: { numberId: number.id } }),
      }}
    />
  );
}
