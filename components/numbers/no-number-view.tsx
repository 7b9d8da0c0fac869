import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui/empty-view';
import { useIsAdmin } from '@/hooks/use-is-admin';

/** The empty state of a screen that needs a linked business number. */
export function NoNumberView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const action = {
    icon: 'plus',
    label: t('numbers.link.title'),
    onPress: () => navigation.navigate('LinkNumber'),
  } as const;

  return (
    <EmptyView
      icon="phone-plus-outline"
      title={t('numbers.emptyTitle')}
      message={t(isAdmin ? 'numbers.emptyMessage' : 'numbers.askAdmin')}
      action={isAdmin ? action : undefined}
    />
  );
}
