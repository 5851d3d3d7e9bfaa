import type { ReactElement } from 'react';
import { Button } from '../Button';
import { FailureNotice, OfflineNotice } from '../FailureNotice';
import type { FormRequest } from './useFormRequest';

/** A form's button, under whatever keeps the form from being saved. */
export function SubmitButton({
  label,
  sending,
}: {
  label: string;
  sending: FormRequest;
}): ReactElement {
  return (
    <>
      <FailureNotice error={sending.error} onRetry={sending.submit} />
      <OfflineNotice />
      <Button label={label} onPress={sending.submit} busy={sending.busy} needsConnection />
    </>
  );
}
