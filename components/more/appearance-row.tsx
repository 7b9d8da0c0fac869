import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { setAppearancePreference, useAppearanceStore } from '@/lib/theme/appearance-store';

const PREFERENCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const preference = useAppearanceStore((state) => state.preference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = PREFERENCES.map((option) => ({
    ...option,
    title: t(`more.appearance.${option.value}`),
  }));

  return (
    <>
      <SettingsRow
        icon="theme-light-dark"
        tone="neutral"
        title={t('more.appearance.title')}
        value={t(`more.appearance.${preference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('more.appearance.title')}
        options={options}
        selectedValue={preference}
        onSelect={setAppearancePreference}
      />
    </>
  );
}
