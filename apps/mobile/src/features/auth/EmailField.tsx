import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';

interface EmailFieldProps<Values extends { email: string }, Output> {
  control: Control<Values, unknown, Output>;
  label?: string;
  onSubmitEditing: () => void;
}

/** A form's `email`, with the keyboard and autofill for an address. */
export function EmailField<Values extends { email: string }, Output>({
  label,
  ...rest
}: EmailFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...rest}
      name={'email' as FieldPath<Values>}
      label={label ?? t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
    />
  );
}
