import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsAdmin } from '@/hooks/use-is-admin';

type NoTemplatesBannerProps = { onManage: () => void };

export function NoTemplatesBanner({ onManage }: NoTemplatesBannerProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();

  return (
    <Banner
      tone="primary"
      icon="text-box-outline"
      title={t('templates.picker.none')}
      message={t(isAdmin ? 'templates.picker.addOne' : 'templates.picker.askAdmin')}
      action={isAdmin ? { label: t('templates.title'), onPress: onManage } : undefined}
    />
  );
}
