import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsAdmin } from '@/hooks/use-is-admin';

export function NoNumberBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const action = { label: t('calls.setUp'), onPress: () => navigation.navigate('Numbers') };

  return (
    <Banner
      tone="warning"
      icon="phone-off-outline"
      title={t('calls.noNumber.title')}
      message={t(isAdmin ? 'calls.noNumber.admin' : 'calls.noNumber.agent')}
      action={isAdmin ? action : undefined}
    />
  );
}
