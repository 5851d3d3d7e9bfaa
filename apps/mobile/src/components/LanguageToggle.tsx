import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguage } from '../state/language';
import { Pills } from './Pills';

/** Each language is named in itself, so that a reader of either can find theirs. */
export function LanguageToggle(): ReactElement {
  const { t } = useTranslation();
  const options = (['en', 'es'] as const).map((lang) => ({
    value: lang,
    lang,
    label: t('common.ownLanguage', { lng: lang }),
  }));
  return (
    <Pills
      label={t('common.language')}
      options={options}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
