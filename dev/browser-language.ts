import { getLocales } from 'expo-localization';

import { i18n, selectInterfaceLanguage } from '@/lib/i18n';

// The screenshot specs switch the browser's language to capture one screen in English and Dutch.
window.addEventListener('languagechange', () => {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  void i18n.changeLanguage(selectInterfaceLanguage(languageCodes));
});
