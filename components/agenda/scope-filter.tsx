import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';

const SCOPES = ['everyone', 'mine'] as const;

export type AgendaScope = (typeof SCOPES)[number];

type ScopeFilterProps = { scope: AgendaScope; onChange: (scope: AgendaScope) => void };

export function ScopeFilter({ scope, onChange }: ScopeFilterProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Chip hasDropdown label={t(`agenda.scope.${scope}`)} onPress={() => setIsVisible(true)} />
      <OptionSheet
        title={t('agenda.scope.title')}
        options={SCOPES.map((value) => ({ value, title: t(`agenda.scope.${value}`) }))}
        selectedValue={scope}
        onSelect={onChange}
        isVisible={isVisible}
        onDismiss={() => setIsVisible(false)}
      />
    </>
  );
}
