import type { Language } from '@payday/contract/codes';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../state/language';
import { Badge } from './Badge';

/** Marks a text that is shown in English for want of a translation. */
export function FallbackBadge({ language }: { language: Language }): ReactElement | null {
  const { t } = useTranslation();
  if (language === useLanguage()) return null;
  return <Badge tone="neutral" icon={Languages} label={t('reading.englishOnly')} />;
}
