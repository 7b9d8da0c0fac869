import { useTranslation } from 'react-i18next';

import { NotificationsRow } from '@/components/notifications/notifications-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

import { AppearanceRow } from './appearance-row';

export function AccountSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('more.account')}>
      <RowGroup>
        <NotificationsRow />
        <AppearanceRow />
      </RowGroup>
    </Section>
  );
}
