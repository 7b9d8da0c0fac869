import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/option-row';
import { setAppearancePreference, useAppearanceStore } from '@/lib/theme/appearance-store';

const PREFERENCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const preference = useAppearanceStore((state) => state.preference);
  const options = PREFERENCES.map((option) => ({
    ...option,
    title: t(`more.appearance.${option.value}`),
  }));

  return (
    <OptionRow
      icon="theme-light-dark"
      tone="neutral"
      title={t('more.appearance.title')}
      options={options}
      value={preference}
      onChange={setAppearancePreference}
    />
  );
}
