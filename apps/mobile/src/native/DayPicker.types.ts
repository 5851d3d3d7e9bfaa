import type { Day } from '@payday/rules';
import type { StyleProp, TextStyle } from 'react-native';

export interface DayPickerProps {
  /** A day, or '' for none. */
  value: Day;
  onChange: (day: Day) => void;
  onBlur?: () => void;
  min?: Day;
  max?: Day;
  /** Where a phone's picker opens while there is no value. */
  opensAt?: Day;
  /** The value in words, or what to do while there is none. */
  words: string;
  /** The label of the button that takes the day shown, where the platform has none of its own. */
  doneLabel: string;
  language: string;
  textStyle: StyleProp<TextStyle>;
  'aria-label': string;
}
