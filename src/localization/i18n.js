import i18next from 'i18next';
import vi from './vi.json';

i18next.init({
  resources: { vi: { translation: vi } },
  lng: 'vi',
  initAsync: false,
  interpolation: { escapeValue: false },
});

const fixedTexts = new Map();

/** The app has one language, so components need no hook, and a text without options is looked up once. */
export function t(key, options) {
  if (options) {
    return i18next.t(key, options);
  }
  if (!fixedTexts.has(key)) {
    fixedTexts.set(key, i18next.t(key));
  }
  return fixedTexts.get(key);
}
