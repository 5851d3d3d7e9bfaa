import type { CatalogKey, Translate } from '@payday/locales';
import { US_STATES } from '@payday/rules';
import { useMemo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhoneField, SelectField, TextField } from '../../components/form';
import type { ContactValues } from './details';

export const stateName = (t: Translate, state: string): string =>
  t(`state.${state}` as CatalogKey, { defaultValue: state });

/** Phone and address, inside a FormProvider. */
export function ContactFields({ stateError }: { stateError?: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ContactValues>();
  const states = useMemo(
    () =>
      US_STATES.map((value) => ({ value, label: stateName(t, value) })).sort((a, b) =>
        a.label.localeCompare(b.label),
      ),
    [t],
  );
  return (
    <>
      <PhoneField control={control} name="phone" label={t('details.phone')} />
      <TextField
        control={control}
        name="address_line"
        label={t('details.address')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="city"
        label={t('details.city')}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="state"
        label={t('details.state')}
        options={states}
        error={stateError}
      />
      <TextField
        control={control}
        name="postal_code"
        label={t('details.zip')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
    </>
  );
}
