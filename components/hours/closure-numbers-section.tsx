import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatNumberName } from '@/lib/directory/display-names';

type ClosureNumbersSectionProps = {
  /** null selects all numbers, including those that are linked later. */
  value: string[] | null;
  onChange: (numberIds: string[] | null) => void;
};

export function ClosureNumbersSection({ value, onChange }: ClosureNumbersSectionProps) {
  const { t } = useTranslation();
  const numbers = useDirectoryStore((state) => state.numbers);
  const selectedIds = value ?? [];

  function setNumberSelected(numberId: string, isSelected: boolean) {
    const nextIds = isSelected
      ? [...selectedIds, numberId]
      : selectedIds.filter((id) => id !== numberId);
    onChange(nextIds.length > 0 ? nextIds : null);
  }

  if (numbers.length < 2) return null;
  return (
    <Section title={t('hours.closures.appliesTo')}>
      <RowGroup dividerInset={spacing.medium}>
        <CheckboxRow
          title={t('hours.closures.allNumbers')}
          isChecked={!value}
          onChange={() => onChange(null)}
        />
        {numbers.map((number) => (
          <CheckboxRow
            key={number.id}
            title={formatNumberName(number)}
            isChecked={selectedIds.includes(number.id)}
            onChange={(isChecked) => setNumberSelected(number.id, isChecked)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
