import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, radius, size, space, useColors } from '../design';
import { Field, InputBox, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  /** Drawn inside the box, before and after the text. */
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, hint, error, before, after, ...rest }: InputProps): ReactElement {
  const input = useInputStyles();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      {(labels) => (
        <InputBox error={error} style={input.line}>
          {before ? <View style={styles.before}>{before}</View> : null}
          <TextInput
            {...labels}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.muted}
            {...rest}
            style={[input.text, styles.entry, rest.multiline && styles.tall]}
          />
          {after}
        </InputBox>
      )}
    </Field>
  );
}

export function PasswordInput(props: InputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      after={
        <Touchable
          aria-label={shown ? t('common.hideTyped') : t('common.showTyped')}
          onPress={() => setShown(!shown)}
          style={styles.reveal}
        >
          <Icon glyph={shown ? EyeOff : Eye} color="muted" />
        </Touchable>
      }
    />
  );
}

const DOLLAR = '$';

/** Holds the text as typed; the rules package turns it into cents. */
export function AmountInput(props: InputProps): ReactElement {
  return (
    <Input
      inputMode="decimal"
      autoComplete="off"
      {...props}
      before={
        <Text variant="strong" color="muted" aria-hidden>
          {DOLLAR}
        </Text>
      }
    />
  );
}

const useStyles = makeStyles(() => ({
  entry: { flex: 1, minWidth: 0, alignSelf: 'stretch', borderRadius: radius.control },
  tall: { minHeight: size.touch * 2.5, textAlignVertical: 'top' },
  before: { paddingLeft: space.md },
  reveal: {
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
}));
