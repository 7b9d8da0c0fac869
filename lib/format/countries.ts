import { getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import dutchNames from 'i18n-iso-countries/langs/nl.json';

import { getInterfaceLanguage } from '@/lib/i18n';

import { buildNameOptions } from './name-options';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(dutchNames);

export function listCountryOptions() {
  return buildNameOptions(getNames(getInterfaceLanguage()));
}
