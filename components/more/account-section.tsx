import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

import { AppearanceRow } from './appearance-row';
import { SignOutRow } from './sign-out-row';

export function AccountSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('more.account')}>
      <RowGroup>
        <AppearanceRow />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
