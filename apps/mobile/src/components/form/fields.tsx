import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type ControllerRenderProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wordFieldError } from '../../api/failure';
import { Checkbox, ChoiceList, type CheckboxProps, type ChoiceListProps } from '../Choices';
import { AmountInput, Input, PasswordInput, type InputProps } from '../Input';
import { DateInput, type DateInputProps } from './DateInput';
import { DigitsInput, PhoneInput, type DigitsInputProps } from './MaskedInputs';
import { SelectInput, type SelectInputProps } from './SelectInput';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An input's props, less those that the form supplies. */
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'ref'>;

function useBound<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
  given: string | undefined,
): { field: ControllerRenderProps<Values>; error: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return {
    field,
    error: given ?? (message === undefined ? undefined : wordFieldError(t, message)),
  };
}

function textField<Props extends InputProps>(Entry: (props: Props) => ReactElement) {
  return function BoundText<Values extends FieldValues, Output>({
    control,
    name,
    ...rest
  }: Bound<Props, Values, Output>): ReactElement {
    const props = rest as unknown as Props;
    const {
      field: { ref, value, onChange, onBlur },
      error,
    } = useBound({ control, name }, props.error);
    return (
      <Entry
        {...props}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error}
      />
    );
  };
}

export const TextField = textField<InputProps>(Input);
export const PasswordField = textField<InputProps>(PasswordInput);
export const AmountField = textField<InputProps>(AmountInput);
export const PhoneField = textField<InputProps>(PhoneInput);
export const DigitsField = textField<DigitsInputProps>(DigitsInput);

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<DateInputProps, Values, Output>): ReactElement {
  const { field, error } = useBound({ control, name }, rest.error);
  return (
    <DateInput
      {...rest}
      value={field.value ?? ''}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<SelectInputProps<string | number>, Values, Output>): ReactElement {
  const { field, error } = useBound({ control, name }, rest.error);
  return <SelectInput {...rest} value={field.value} onChange={field.onChange} error={error} />;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<ChoiceListProps<string | number | boolean>, Values, Output>): ReactElement {
  const { field, error } = useBound({ control, name }, rest.error);
  return <ChoiceList {...rest} value={field.value} onChange={field.onChange} error={error} />;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<CheckboxProps, Values, Output>): ReactElement {
  const { field, error } = useBound({ control, name }, rest.error);
  return (
    <Checkbox {...rest} value={Boolean(field.value)} onChange={field.onChange} error={error} />
  );
}
