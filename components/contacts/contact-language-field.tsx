import { getNames } from '@cospired/i18n-iso-languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { SelectField } from '@/components/ui/select-field';
import { formatLanguageName } from '@/lib/format/languages';
import { getInterfaceLanguage } from '@/lib/i18n';

type ContactLanguageFieldProps = { value: string; onChange: (languageCode: string) => void };

export function ContactLanguageField({ value, onChange }: ContactLanguageFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = Object.entries(getNames(getInterfaceLanguage()))
    .map(([languageCode, title]) => ({ value: languageCode, title }))
    .sort((first, second) => first.title.localeCompare(second.title));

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
