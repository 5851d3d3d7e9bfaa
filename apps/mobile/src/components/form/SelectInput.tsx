import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { makeStyles, radius, size, space, useColors, WEB_FONT } from '../../design';
import { Field, InputBox, useInputStyles, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SelectInputProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
}

/** The platform's own picker. On iOS that is a wheel, which opens under the field. */
export function SelectInput<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectInputProps<Value>): ReactElement {
  const { t } = useTranslation();
  const input = useInputStyles();
  const styles = useStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const words = chosen?.label ?? t('common.choose');
  const wheel = Platform.OS === 'ios';

  // A browser reports every value as text.
  function pick(picked: string): void {
    const option = options.find((each) => String(each.value) === picked);
    if (option) onChange(option.value);
  }

  return (
    <Field {...field}>
      {(labels) => (
        <InputBox error={field.error}>
          {wheel && (
            <Touchable
              {...labels}
              aria-valuetext={words}
              aria-expanded={open}
              onPress={() => setOpen(!open)}
              style={[input.line, styles.opener]}
            >
              <Text color={chosen ? 'text' : 'muted'} style={styles.words}>
                {words}
              </Text>
              <Icon glyph={ChevronDown} color="muted" />
            </Touchable>
          )}
          {(open || !wheel) && (
            <Picker
              {...labels}
              accessibilityLabel={field.label}
              prompt={field.label}
              selectedValue={chosen ? String(chosen.value) : ''}
              onValueChange={pick}
              dropdownIconColor={colors.muted}
              itemStyle={{ color: colors.text }}
              style={Platform.OS === 'web' ? [input.text, styles.select] : styles.ink}
            >
              {!chosen && <Picker.Item value="" label={t('common.choose')} />}
              {options.map((option) => (
                <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
              ))}
            </Picker>
          )}
          {Platform.OS === 'web' && (
            <View style={styles.chevron}>
              <Icon glyph={ChevronDown} color="muted" />
            </View>
          )}
        </InputBox>
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  opener: { paddingHorizontal: space.md },
  words: { flex: 1 },
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ink: { color: colors.text },
  select: {
    ...({ appearance: 'none' } as object),
    fontFamily: WEB_FONT,
    paddingRight: size.touch,
    width: '100%',
    minHeight: size.touch,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
