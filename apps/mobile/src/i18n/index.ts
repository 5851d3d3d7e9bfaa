import { createTranslator } from '@payday/locales';

/** The app's one translator. Screens use `useTranslation`; code outside React uses `i18n.t`. */
export const i18n = createTranslator('en');
