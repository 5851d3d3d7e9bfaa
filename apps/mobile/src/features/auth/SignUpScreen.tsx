import { referralCodeField, SignUpInput } from '@payday/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../../api/client';
import { Button, Screen, Text } from '../../components';
import { PasswordField, TextField, useZodForm } from '../../components/form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFormRequest } from '../../components/form/useFormRequest';
import { useNav, useParams } from '../../navigation/hooks';
import { useLanguage } from '../../state/language';
import { EmailField } from './EmailField';
import { askForCode } from './mailedCode';

const SignUpForm = SignUpInput.extend({
  referral_code: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(referralCodeField.optional()),
});

export function SignUpScreen(): ReactElement {
  // A second link that arrives while the screen is open starts the form again with its code.
  const code = String(useParams<'SignUp'>().ref ?? '').toUpperCase();
  return <SignUp key={code} referralCode={code} />;
}

function SignUp({ referralCode }: { referralCode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const language = useLanguage();
  const form = useZodForm(SignUpForm, { email: '', password: '', referral_code: referralCode });
  const sending = useFormRequest(form, async (values) => {
    const resend = (): Promise<unknown> =>
      request('POST /auth/signup', { body: { ...values, language } });
    await askForCode({ email: values.email, purpose: 'signUp', resend });
    navigation.navigate('EnterCode');
  });

  return (
    <Screen title={t('auth.signUpTitle')}>
      <Text color="muted">{t('auth.signUpLead')}</Text>
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('lock.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={sending.submit}
      />
      <TextField
        control={form.control}
        name="referral_code"
        label={t('auth.referralCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={sending.submit}
      />
      <SubmitButton label={t('auth.signUp')} sending={sending} />
      <Button
        variant="text"
        label={t('auth.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  );
}
