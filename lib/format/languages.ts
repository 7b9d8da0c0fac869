import { getName, getNames, registerLocale } from '@cospired/i18n-iso-languages';
import englishNames from '@cospired/i18n-iso-languages/langs/en.json';
import dutchNames from '@cospired/i18n-iso-languages/langs/nl.json';

import { getInterfaceLanguage } from '@/lib/i18n';

import { buildNameOptions } from './name-options';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(dutchNames);

/** Name the language of `languageTag` ("de", "pt_BR", "en-GB") in the interface language. */
export function formatLanguageName(languageTag: string): string {
  const languageCode = languageTag.replace(/[-_].*/, '');
  return getName(languageCode, getInterfaceLanguage()) ?? languageTag;
}

export function listLanguageOptions() {
  return buildNameOptions(getNames(getInterfaceLanguage()));
}
