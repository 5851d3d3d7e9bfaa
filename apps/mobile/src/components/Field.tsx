import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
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

/** A label above a control, with its hint and error below and tied to it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (labels: ControlLabels) => ReactNode }): ReactElement {
  const id = useId();
  const notes = [error && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(' ');
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children({
        'aria-label': label,
        'aria-invalid': Boolean(error),
        'aria-describedby': notes || undefined,
      })}
      <FieldError id={`${id}-error`} error={error} />
      {hint ? (
        <Text id={`${id}-hint`} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The look that all inputs share. */
export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.touch,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  line: { flexDirection: 'row', alignItems: 'center' },
  text: {
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
}));
