import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/queries';
import { Button } from '../../components';
import { openLink } from '../../native/links';
import { openTab } from '../../navigation/hooks';

export const askForHelp = (): void => openTab('Support', { hardship: true });

export const goHome = (): void => openTab('Home');

/** The label holds the number, for a device that cannot place the call. */
export function useSupportCall(): { label: string; onPress: () => void } | null {
  const { t } = useTranslation();
  const phone = useConfig().data?.lender.phone;
  if (!phone) return null;
  return { label: t('pay.call', { phone }), onPress: () => void openLink(`tel:${phone}`) };
}

export function CallButton(): ReactElement | null {
  const call = useSupportCall();
  return call && <Button variant="text" icon={Phone} {...call} />;
}
