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

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: deviceLanguage() ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
