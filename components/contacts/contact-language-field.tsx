import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { SelectField } from '@/components/ui/select-field';
import { formatLanguageName, listLanguageOptions } from '@/lib/format/languages';

type ContactLanguageFieldProps = { value: string; onChange: (languageCode: string) => void };

export function ContactLanguageField({ value, onChange }: ContactLanguageFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = listLanguageOptions();

  return (
    <>
      <SelectField
        label={t('contacts.language')}
        value={formatLanguageName(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('contacts.language')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
