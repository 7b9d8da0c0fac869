import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { getFirstName } from '@/lib/format/names';

import { useShifts } from './use-shifts';

export function OnCallRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, currentShifts } = useShifts();
  const users = useDirectoryStore((state) => state.users);
  const names = users
    .filter((user) => currentShifts.some((shift) => shift.userId === user.id))
    .map((user) => getFirstName(user.name));

  return (
    <SettingsRow
      icon="account-clock-outline"
      tone="warning"
      title={t('onCall.title')}
      value={query.data && (names.join(', ') || t('onCall.nobody'))}
      onPress={() => navigation.navigate('OnCall')}
    />
  );
}
