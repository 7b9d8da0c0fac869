// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from '@/locales/en';
import * as dutch from '@/locales/nl';

type InterfaceLanguage = 'en' | 'nl';

type Resources = { translation: typeof english };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resources;
  }
}

const resources: Record<InterfaceLanguage, Resources> = {
  en: { translation: english },
  nl: { translation: dutch },
};

/** Return the first of `languageCodes` that the interface is translated into, or English. */
export function selectInterfaceLanguage(languageCodes: (string | null)[]): InterfaceLanguage {
  return languageCodes.find((code) => code === 'en' || code === 'nl') ?? 'en';
}

export function getInterfaceLanguage(): InterfaceLanguage {
  return selectInterfaceLanguage([i18n.language]);
}

void i18n.use(initReactI18next).init({
  resources,
  lng: selectInterfaceLanguage(getLocales().map((locale) => locale.languageCode)),
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

export { i18n };
