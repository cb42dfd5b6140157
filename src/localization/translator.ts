import { createInstance, type i18n } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  translator.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Text is drawn by React Native, never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
