import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import vi from './vi.json';

i18next.use(initReactI18next).init({
  resources: { vi: { translation: vi } },
  lng: 'vi',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates outside components. The app has one language, so components may use it too. */
export const t = i18next.t.bind(i18next);
