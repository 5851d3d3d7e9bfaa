import type { Day } from '@payday/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';
import { size, typeScale, useColors } from '../design';
import type { DayPickerProps } from './DayPicker.types';

// The pickers speak in instants on the phone's own calendar; noon is safe from clock changes.
const dateOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const twoDigits = (part: number): string => String(part).padStart(2, '0');
const dayOf = (date: Date): Day =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** The platform's own date picker: a dialog on Android, wheels under the field on iOS. */
export function DayPicker(props: DayPickerProps): ReactElement {
  const { value, onChange, min, max } = props;
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const start = value || props.opensAt || min || max;
  const picker = {
    mode: 'date' as const,
    value: start ? dateOf(start) : new Date(),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };

  function toggle(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would reopen at every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(!open);
  }

  // The wheels report only a change, so the day that they opened at is taken here.
  function finish(): void {
    onChange(dayOf(picker.value));
    setOpen(false);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={props['aria-label']}
        aria-valuetext={props.words}
        onPress={toggle}
        style={({ pressed }) => [
          { minHeight: size.touch, justifyContent: 'center' },
          pressed && { opacity: 0.6 },
        ]}
      >
        <Text style={[props.textStyle, !value && { color: colors.muted }]}>{props.words}</Text>
      </Pressable>
      {open && (
        <>
          <DateTimePicker {...picker} display="spinner" locale={`${props.language}-US`} />
          <Pressable role="button" onPress={finish} style={{ minHeight: size.touch }}>
            <Text
              style={[
                props.textStyle,
                typeScale.strong,
                { color: colors.primary, textAlign: 'center' },
              ]}
            >
              {props.doneLabel}
            </Text>
          </Pressable>
        </>
      )}
    </View>
  );
}
