import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../design';
import { Field, FieldError, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { Row, RowGroup, type RowProps } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  disabled?: boolean;
}

export interface ChoiceListProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons as rows of one card. */
export function ChoiceList<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  ...field
}: ChoiceListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      {(labels) => (
        <View role="radiogroup" {...labels}>
          <RowGroup>
            {options.map(({ value: option, label, ...row }) => (
              <Row
                key={String(option)}
                {...row}
                title={label}
                role="radio"
                aria-checked={option === value}
                onPress={() => onChange(option)}
                end={<View style={[styles.radio, option === value && styles.radioOn]} />}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </Field>
  );
}

export interface CheckboxProps extends Omit<FieldProps, 'hint'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, error, value, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.checkLine}
      >
        <View style={[styles.check, value && styles.filled]}>
          {value && <Icon glyph={Check} color="onPrimary" size={16} />}
        </View>
        <Text style={styles.checkLabel}>{label}</Text>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its words are the label and the target. Goes in a RowGroup. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, value && styles.filled, row.disabled && styles.faded]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => {
  const mark = { width: 24, height: 24, borderWidth: 2, borderColor: colors.outline };
  return {
    radio: { ...mark, borderRadius: radius.pill },
    radioOn: { borderWidth: 7, borderColor: colors.primary },
    check: { ...mark, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
    checkLine: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
    checkLabel: { flex: 1 },
    track: { ...mark, width: 48, height: 28, padding: 3, borderRadius: radius.pill },
    filled: { backgroundColor: colors.primary, borderColor: colors.primary },
    faded: { opacity: 0.4 },
    thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.outline },
    thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
  };
});
