// This brings in react-hook-form, zod and the pickers: never import it from Home or Welcome.
export { DateInput } from './DateInput';
export * from './fields';
export { LeaveGuard } from './LeaveGuard';
export { DigitsInput, PhoneInput } from './MaskedInputs';
export { SelectInput } from './SelectInput';
export { placeFieldErrors, useZodForm } from './useZodForm';
