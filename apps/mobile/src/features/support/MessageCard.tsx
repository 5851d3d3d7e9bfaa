import type { SupportMessage } from '@payday/contract';
import { formatDay } from '@payday/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Inline, Stack, Text } from '../../components';
import { makeStyles, radius, space } from '../../design';
import { capitalized } from '../../i18n/capitalized';
import { useLanguage } from '../../state/language';

export function MessageCard({ message }: { message: SupportMessage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const open = message.status === 'open';
  return (
    <Card testID="support-message">
      <Inline spread>
        <Text variant="caption" color="muted">
          {capitalized(formatDay(message.created_on, language))}
        </Text>
        <Badge label={t(`support.status.${message.status}`)} tone={open ? 'neutral' : 'primary'} />
      </Inline>
      <Text selectable>{message.body}</Text>
      {open && message.hardship && (
        <Text variant="caption" color="primary">
          {t('support.holding')}
        </Text>
      )}
      {message.reply && message.answered_on ? (
        <Stack gap="xs" style={styles.reply}>
          <Text variant="label" color="primary">
            {t('support.replyOn', { date: message.answered_on })}
          </Text>
          <Text selectable>{message.reply}</Text>
        </Stack>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  reply: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
