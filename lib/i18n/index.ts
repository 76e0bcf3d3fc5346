import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Initialized synchronously, because widget commands need strings before any component mounts.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are rendered as text. The PDF export escapes them where it builds HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
