import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { SelectField } from '@/components/ui/select-field';
import type { NumberResponse } from '@/lib/api/generated';
import { formatNumberLabel, formatNumberName } from '@/lib/directory/display-names';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';

type SenderFieldProps = {
  numbers: NumberResponse[];
  selectedNumber: NumberResponse;
  onSelect: (numberId: string) => void;
};

export function SenderField({ numbers, selectedNumber, onSelect }: SenderFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('contacts.newConversation.from');

  return (
    <>
      <SelectField
        label={label}
        fill="surface"
        value={formatNumberLabel(selectedNumber)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        options={numbers.map((number) => ({
          value: number.id,
          title: formatNumberName(number),
          subtitle: number.name ? formatPhoneNumber(number.e164) : undefined,
        }))}
        selectedValue={selectedNumber.id}
        onSelect={onSelect}
      />
    </>
  );
}
