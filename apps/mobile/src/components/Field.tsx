import { useId, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { makeStyles, radius, size, space, typeScale } from '../design';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already in the reader's language. */
  error?: string;
}

export interface ControlLabels {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export function FieldError({ id, error }: { id?: string; error?: string }): ReactElement | null {
  useAnnouncement(error);
  return error ? (
    <Text id={id} role="alert" variant="label" color="error">
      {error}
    </Text>
  ) : null;
}

/** A label above a control, with its error, or else its hint, below and tied to it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (labels: ControlLabels) => ReactNode }): ReactElement {
  const id = useId();
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children({
        'aria-label': label,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? id : undefined,
      })}
      <FieldError id={id} error={error} />
      {hint && !error ? (
        <Text id={id} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An input's outline. In a browser, index.html rings it while the input has the focus. */
export function InputBox({ error, style, ...rest }: ViewProps & { error?: string }): ReactElement {
  const styles = useInputStyles();
  return (
    <View
      {...rest}
      {...(Platform.OS === 'web' && { dataSet: { inputBox: true } })}
      style={[styles.box, Boolean(error) && styles.invalid, style]}
    />
  );
}

/** The look that all inputs share. */
export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.touch,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  line: { flexDirection: 'row', alignItems: 'center' },
  text: {
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
}));
