import { useTranslation } from 'react-i18next';

import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatNumberName } from '@/lib/directory/display-names';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';
import { updateInboxQuery } from '@/lib/inbox/selection-store';

import { FilterChip } from './filter-chip';

type NumberFilterProps = { numberId?: string };

export function NumberFilter({ numberId }: NumberFilterProps) {
  const { t } = useTranslation();
  const numbers = useDirectoryStore((state) => state.numbers);
  if (numbers.length < 2 && !numberId) return null;

  return (
    <FilterChip
      title={t('inbox.filters.byNumber')}
      clearTitle={t('inbox.filters.allNumbers')}
      options={numbers.map((number) => ({
        value: number.id,
        title: formatNumberName(number),
        subtitle: number.name ? formatPhoneNumber(number.e164) : undefined,
      }))}
      selectedId={numberId}
      onSelect={(id) => updateInboxQuery({ numberId: id })}
    />
  );
}
