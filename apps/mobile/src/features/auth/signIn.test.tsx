import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { device, launch, pickDate, press, sandbox, t, type } from '../../../test/app';

test('a wrong password is said inline, and the right one puts the token in the keychain', async () => {
  const { email, password } = await sandbox.customer();
  await launch();
  await press(t('auth.signIn'));
  await type(t('auth.email'), email);
  await type(t('lock.password'), 'not this one');
  await press(t('auth.signIn'));
  await screen.findByText(t('auth.wrongPassword'));
  expect(device.keychain.has('payday.token')).toBe(false);

  await type(t('lock.password'), password);
  await press(t('auth.signIn'));
  await screen.findByTestId('tab-Home');
  const token = device.keychain.get('payday.token') ?? '';
  expect((await sandbox.home({ token })).loan?.balance_cents).toBe(34500);
});

test("a newcomer signs up by code, and the phone's picker gives the date of birth", async () => {
  const email = `new.${crypto.randomUUID()}@example.com`;
  device.languageTag = 'es-MX';
  await launch();
  await press('Solicitar un adelanto');
  await type(t('auth.email'), email);
  await type(t('lock.password'), 'una clave larga');
  await press(t('auth.signUp'));
  await screen.findByText(t('auth.codeSent', { email }));
  await type(t('lock.code'), await sandbox.mailedCode(email));
  await press(t('auth.confirmCode'));

  await type(t('apply.firstName'), 'María');
  await type(t('apply.lastName'), 'Núñez');
  await type(t('apply.ssn'), '4321');
  await pickDate(t('apply.dob'), new Date(2009, 1, 2));
  await press(t('apply.next'));
  await screen.findByText(t('field.underage'));
  await pickDate(t('apply.dob'), new Date(2009, 1, 1));
  await press(t('apply.next'));
  await screen.findByText(t('apply.step.contact'));

  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press(t('common.back'));
  expect(await screen.findByLabelText(t('apply.lastName'))).toHaveDisplayValue('Núñez');
});
