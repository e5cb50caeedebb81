import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceLanguage } from './deviceLanguage';
import { english } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** For code outside components; components call `useTranslation('<feature>')`. */
export const i18n = createInstance();

/**
 * Keys are typed, so a missing one was made from a kind or status that a newer server sent. That value names
 * itself, as `on_hold` gives "On hold", and what would have been said about it asks for an update.
 */
function wordUnknownValue(fullKey: string, fallback?: string): string {
  if (fallback !== undefined) return fallback;
  const [namespace = '', key = ''] = fullKey.split(':');
  const [, parent = '', value = ''] = /^(?:(.*)\.)?(.*)$/.exec(key) ?? [];
  if (!i18n.getResource('en', namespace, parent)) return english.common.newerThanApp;
  return value.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase());
}

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: deviceLanguage() ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  appendNamespaceToMissingKey: true,
  parseMissingKeyHandler: wordUnknownValue,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
