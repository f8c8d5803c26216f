import i18next from 'i18next';
import vi from './vi.json';

i18next.init({
  resources: { vi: { translation: vi } },
  lng: 'vi',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The app has one language, so components need no hook to follow a language change.
export const t = i18next.t.bind(i18next);
