import { useTranslation } from 'react-i18next';

import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { UserRole } from '@/lib/api/generated';

const ROLES: UserRole[] = ['agent', 'admin'];

type RoleSectionProps = { value: UserRole; onChange: (role: UserRole) => void };

export function RoleSection({ value, onChange }: RoleSectionProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('team.role')}>
      <RowGroup dividerInset={46}>
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`team.roleHints.${role}`)}
            isSelected={role === value}
            onSelect={() => role !== value && onChange(role)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
