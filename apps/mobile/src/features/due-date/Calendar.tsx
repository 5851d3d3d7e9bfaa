import { formatMonth, formatWeekday } from '@payday/locales';
import { dayOfMonth, laterOf, costOf, type Day } from '@payday/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Inline, Notice, Stack, Text, Touchable } from '../../components';
import { makeStyles, radius, size, space } from '../../design';
import { capitalized } from '../../i18n/capitalized';
import { useLanguage } from '../../state/language';
import { optionOn, wordClosedDay, wordCost, wordLimit, type Offer } from './offer';
import { weeksByMonth } from './weeks';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export interface DaysProps {
  offer: Offer;
  onChoose: (date: Day) => void;
}

export function Calendar({ offer, onChoose }: DaysProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [closedDay, setClosedDay] = useState<Day | null>(null);
  const { today, loan } = offer.home;
  const last = laterOf(offer.options[offer.options.length - 1]?.date ?? today, loan.due_date);
  const press = (date: Day): void => (optionOn(offer, date) ? onChoose(date) : setClosedDay(date));
  return (
    <Card style={styles.card}>
      {weeksByMonth(today, last).map(({ month, weeks }) => (
        <Stack key={month} gap="xs">
          <Text variant="strong" heading={2} center>
            {capitalized(formatMonth(month, language))}
          </Text>
          <View aria-hidden style={styles.week}>
            {WEEKDAYS.map((weekday) => (
              <Text key={weekday} variant="caption" color="muted" center style={styles.slot}>
                {capitalized(formatWeekday(weekday, language)).slice(0, 2)}
              </Text>
            ))}
          </View>
          {weeks.map((week) => (
            <View key={week.join()} style={styles.week}>
              {week.map((date, weekday) => (
                <View key={weekday} style={styles.slot}>
                  {date && <DayCell offer={offer} date={date} onPress={() => press(date)} />}
                </View>
              ))}
            </View>
          ))}
        </Stack>
      ))}
      <Stack gap="sm" style={styles.notes}>
        <Inline gap="lg" aria-hidden style={styles.legend}>
          <Inline>
            <View style={[styles.swatch, styles.due]} />
            <Text variant="caption">{t('home.timeline.due')}</Text>
          </Inline>
          <Inline>
            <View style={styles.dot} />
            <Text variant="caption">{t('home.timeline.payday')}</Text>
          </Inline>
        </Inline>
        {closedDay ? (
          <Notice kind="warning" message={wordClosedDay(t, offer, closedDay)} />
        ) : (
          <Text variant="caption" color="muted" center>
            {wordLimit(t, offer)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

function DayCell(props: { offer: Offer; date: Day; onPress: () => void }): ReactElement {
  const { offer, date, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const option = optionOn(offer, date);
  const due = date === offer.home.loan.due_date;
  const payday = offer.home.paydays.includes(date);
  const cost = option && wordCost(t, costOf(option));
  const free = option && costOf(option) === 0;
  const landmark = date === offer.home.today ? t('home.timeline.today') : undefined;
  const note = due ? t('dueDate.dueMark') : (cost?.replace(/\.00$/, '') ?? landmark);
  return (
    <Touchable
      testID={option ? 'offered-day' : undefined}
      aria-label={
        option
          ? t(payday ? 'dueDate.paydayOffered' : 'dueDate.dayOffered', { date, cost })
          : wordClosedDay(t, offer, date)
      }
      // A closed day still says why when it is tapped, but the keyboard skips it.
      tabIndex={option ? 0 : -1}
      onPress={onPress}
      style={[
        styles.day,
        option && (free ? styles.free : styles.paid),
        due && styles.due,
        payday && !due && styles.payday,
      ]}
    >
      <Text variant={option || due ? 'strong' : 'body'} color={option || due ? 'text' : 'muted'}>
        {dayOfMonth(date)}
      </Text>
      <Text
        variant="tab"
        color={due ? 'owed' : free ? 'primary' : option ? 'text' : 'muted'}
        maxFontSizeMultiplier={1}
        style={styles.note}
      >
        {note}
      </Text>
      {payday && <View style={[styles.dot, styles.corner]} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingHorizontal: space.xs },
  week: { flexDirection: 'row' },
  slot: { flex: 1, paddingHorizontal: 1 },
  day: {
    minHeight: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  // A seventh of a narrow phone has to hold "$14.25".
  note: { fontSize: 11, letterSpacing: -0.3, minHeight: space.lg, marginHorizontal: -space.xs },
  free: { backgroundColor: colors.primaryTint },
  paid: { backgroundColor: colors.sunken },
  due: { backgroundColor: colors.owedTint, borderWidth: 1, borderColor: colors.owedOutline },
  payday: { borderWidth: 1, borderColor: colors.primary },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  corner: { position: 'absolute', top: -space.xs, right: -2 },
  notes: { paddingHorizontal: space.md },
  legend: { justifyContent: 'center', rowGap: space.xs },
  swatch: { width: space.lg, height: space.lg, borderRadius: space.xs },
}));
