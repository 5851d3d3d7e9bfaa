import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../../api/client';
import { signIn } from '../../api/signIn';
import { Button, EmptyState, Screen, Text } from '../../components';
import { useNav } from '../../navigation/hooks';
import { signInTo } from '../../navigation/landing';
import { CodeForm } from './CodeForm';
import { useMailedCode } from './mailedCode';

export function EnterCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  // The screen takes the request over, so that a sign-up's password is forgotten with it.
  const [awaited] = useState(() => useMailedCode.getState().awaited);
  useEffect(() => useMailedCode.setState({ awaited: undefined }), []);

  if (!awaited) {
    return (
      <Screen title={t('auth.codeTitle')}>
        <EmptyState icon={Mail} title={t('auth.noCodeTitle')} message={t('auth.noCode')}>
          <Button label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const { email, purpose, resend } = awaited;
  async function confirm(code: string): Promise<void> {
    const { token } = await request('POST /auth/code', { body: { email, code } });
    if (!token) throw new Error('The server took the code but gave no token.');
    useMailedCode.setState({ tokenFromCode: token });
    if (purpose === 'signIn') await signIn(token);
    else await signInTo(purpose === 'signUp' ? 'Apply' : 'NewPassword', token);
  }

  return (
    <Screen title={t('auth.codeTitle')}>
      <Text>
        {purpose === 'signUp'
          ? t('auth.codeSent', { email })
          : t('auth.codeSentIfKnown', { email })}
      </Text>
      <CodeForm email={email} confirm={confirm} resend={resend} />
    </Screen>
  );
}
