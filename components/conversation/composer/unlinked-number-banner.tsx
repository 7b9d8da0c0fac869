import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { NumberResponse } from '@/lib/api/generated';
import { formatNumberName } from '@/lib/directory/display-names';

type UnlinkedNumberBannerProps = { number: NumberResponse };

/** Replaces the message field while `number` is pending or unlinked. */
export function UnlinkedNumberBanner({ number }: UnlinkedNumberBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const action = {
    label: t('conversation.unlinked.action'),
    onPress: () => navigation.navigate('NumberSettings', { numberId: number.id }),
  };

  return (
    <Banner
      tone="warning"
      icon="link-off"
      title={t('conversation.unlinked.title', { name: formatNumberName(number) })}
      message={t(`conversation.unlinked.${isAdmin ? 'admin' : 'agent'}`)}
      action={isAdmin ? action : undefined}
    />
  );
}
