import type { ReactElement } from 'react';
import { formatWithMask, Masks } from 'react-native-mask-input';
import { Input, type InputProps } from '../Input';

// No area code starts with 1, so a leading one is the country code, as autofill gives it.
const nationalDigits = (text: string): string => text.replace(/\D/g, '').replace(/^1/, '');

function asPhone(text: string): string {
  const digits = nationalDigits(text);
  // Cutting another country's number down to ours would make it look valid.
  const foreign = /^\s*\+\s*([02-9]|$)/.test(text);
  return foreign ? text : formatWithMask({ text: digits, mask: Masks.USA_PHONE }).masked;
}

/** Shows and holds "(312) 555-0142", whatever is typed, pasted or given as its value. */
export function PhoneInput({ value = '', onChangeText, ...rest }: InputProps): ReactElement {
  return (
    <Input
      inputMode="tel"
      autoComplete="tel"
      {...rest}
      value={asPhone(value)}
      onChangeText={(text) => onChangeText?.(asPhone(text))}
    />
  );
}

export interface DigitsInputProps extends InputProps {
  length: number;
}

/** Takes up to `length` digits and drops all else: the SSN's last four, a mailed code. */
export function DigitsInput({ length, onChangeText, ...rest }: DigitsInputProps): ReactElement {
  const mask = Array.from({ length }, () => /\d/);
  return (
    <Input
      inputMode="numeric"
      autoComplete="off"
      {...rest}
      onChangeText={(text) => onChangeText?.(formatWithMask({ text, mask }).masked)}
    />
  );
}
