import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { fieldErrorsOf } from '../../api/failure';

/** A form checked by a zod schema whose messages are catalog keys, such as 'field.required'. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => (issue.input ? 'field.invalid' : 'field.required'),
    }),
  });
}

/**
 * Puts a refusal's `fields` beside the form's inputs of the same names, or of the names that
 * `rename` gives. Returns whether it placed any; if not, the caller shows the failure itself.
 */
export function placeFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  rename: Partial<Record<string, FieldPath<Values>>> = {},
): boolean {
  const placed = Object.entries(fieldErrorsOf(error))
    .map(([name, message]) => ({ name: rename[name] ?? (name as FieldPath<Values>), message }))
    .filter(({ name }) => name in form.getValues());
  placed.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return placed.length > 0;
}
