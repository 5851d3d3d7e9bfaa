import type { SupportHours } from '@payday/contract';
import { formatWeekday, withZoneName } from '@payday/locales';
import { useIsFocused } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfig, useRead } from '../../api/queries';
import {
  Button,
  Card,
  Inline,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '../../components';
import { capitalized } from '../../i18n/capitalized';
import { openLink } from '../../native/links';
import { useLanguage } from '../../state/language';
import { MessageCard } from './MessageCard';
import { MessageForm } from './MessageForm';

function Hours({ hours, zone }: { hours: SupportHours[]; zone: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Stack gap="sm">
      <Inline spread>
        {hours.map(({ first_weekday: first, last_weekday: last, opens, closes }) => (
          <View key={`${first} ${opens}`} accessible style={{ flexGrow: 1, flexShrink: 1 }}>
            <Text color="muted">
              {first === last
                ? capitalized(formatWeekday(first, language))
                : t('support.days', { first, last })}
            </Text>
            <Text variant="strong">{t('support.times', { opens, closes })}</Text>
          </View>
        ))}
      </Inline>
      <Text variant="caption" color="muted">
        {t('support.zone', withZoneName(t, { zone }))}
      </Text>
    </Stack>
  );
}

function CallButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const call = async (): Promise<void> =>
    setFailed(!(await openLink(`tel:${phone.replace(/[^+\d]/g, '')}`)));
  return (
    <>
      <Button
        variant="tonal"
        icon={Phone}
        label={t('support.call', { phone })}
        onPress={() => void call()}
      />
      {failed && <Notice kind="warning" message={t('support.callFailed', { phone })} />}
    </>
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  // A tab stays mounted, so this is what looks for new answers on each return to it.
  const support = useRead('GET /support-messages', { enabled: useIsFocused(), staleTime: 0 });
  const phone = useConfig().data?.lender.phone;
  const call = phone ? <CallButton phone={phone} /> : null;
  const messages = support.data?.support_messages ?? [];
  return (
    <Screen title={t('tabs.Support')} onRefresh={support.refetch}>
      <Loaded query={support}>
        {({ hours, zone }) => (
          <Card>
            <SectionTitle>{t('support.hours')}</SectionTitle>
            <Hours hours={hours} zone={zone} />
            {call}
          </Card>
        )}
      </Loaded>
      {/* The phone matters most when our server cannot be reached. */}
      {!support.data && call}
      <SectionTitle>{t('support.write')}</SectionTitle>
      <MessageForm />
      {messages.length > 0 && <SectionTitle>{t('support.messages')}</SectionTitle>}
      {messages.map((message) => (
        <MessageCard key={message.id} message={message} />
      ))}
    </Screen>
  );
}
