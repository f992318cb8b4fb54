import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '@/locales/en';

/** Loads the bundled resources synchronously, so the first render has its texts. */
export function initializeI18n() {
	i18next.use(initReactI18next).init({
		lng: 'en',
		resources: { en },
		defaultNS: 'common',
		fallbackNS: 'common',
		initAsync: false,
		// Texts are rendered by React Native's Text, which interprets no markup.
		interpolation: { escapeValue: false },
	});
}
