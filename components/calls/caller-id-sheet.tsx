import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import type { NumberResponse } from '@/lib/api/generated';
import { formatNumberLabel } from '@/lib/directory/display-names';

type CallerIdSheetProps = {
  numbers: NumberResponse[];
  selectedValue: string | undefined;
  isVisible: boolean;
  onSelect: (numberId: string) => void;
  onDismiss: () => void;
};

export function CallerIdSheet({ numbers, ...sheetProps }: CallerIdSheetProps) {
  const { t } = useTranslation();

  return (
    <OptionSheet
      {...sheetProps}
      title={t('calls.keypad.from')}
      subtitle={t('calls.keypad.fromHint')}
      options={numbers.map((number) => ({ value: number.id, title: formatNumberLabel(number) }))}
    />
  );
}
