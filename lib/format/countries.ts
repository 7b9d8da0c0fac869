import { getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import dutchNames from 'i18n-iso-countries/langs/nl.json';

import { getInterfaceLanguage } from '@/lib/i18n';

import { buildNameOptions } from './name-options';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(dutchNames);

// The official Dutch names are the formal ones, such as "Bondsrepubliek Duitsland".
const NAME_FORMS = { en: 'official', nl: 'alias' } as const;

export function listCountryOptions() {
  const language = getInterfaceLanguage();
  return buildNameOptions(getNames(language, { select: NAME_FORMS[language] }));
}
