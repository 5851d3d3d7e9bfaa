import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { device, launch, launchAs, press, pressTab, sandbox, setOnline, t } from '../../test/app';
import { request } from '../api/client';
import { signIn } from '../api/signIn';

const plainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('the token lives in secure storage alone, outlasts a restart and ends at sign-out', async () => {
  const customer = await sandbox.customer();
  await launch();
  await act(() => signIn(customer.token));
  await screen.findAllByText('$345.00');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('payday.token', customer.token, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(await plainStorage()).not.toContain(customer.token);

  await launch();
  await pressTab('More');
  await press(t('common.signOut'));
  await waitFor(() => expect([...device.keychain.keys()]).toEqual([]));
  expect(await plainStorage()).not.toContain('balance_cents');
  await waitFor(() => expect(sandbox.home(customer)).rejects.toThrow('401'));
});

test('a cold start offline shows saved data, and a write is refused rather than queued', async () => {
  const customer = await launchAs();
  await screen.findAllByText('$345.00');

  await setOnline(false);
  await launch();
  await screen.findByText(t('common.offline'));
  expect(screen.getAllByText('$345.00')).not.toHaveLength(0);
  const body = { amount_cents: 34_500, funding_method_id: customer.card_id };
  await expect(request('POST /payments', { body, idempotencyKey: 'a' })).rejects.toThrow('offline');

  await setOnline(true);
  expect(await sandbox.charges(customer.email)).toEqual([]);
});

test("one customer's saved data is never shown to the next", async () => {
  await launchAs();
  await screen.findAllByText('$345.00');

  await setOnline(false);
  await launchAs();
  await screen.findByText(t('common.notSavedTitle'));
  expect(await plainStorage()).not.toContain('balance_cents');
});

test('netinfo is pointed at our server before anything listens to it', async () => {
  await launch();
  const { configure, addEventListener } = jest.mocked(NetInfo);
  expect(configure.mock.calls[0]?.[0]).toMatchObject({
    reachabilityUrl: `${sandbox.url}/healthz`,
    useNativeReachability: false,
  });
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0] ?? 0,
  );
});

test("a new install takes the phone's language, and a choice outlasts a restart", async () => {
  device.languageTag = 'es-MX';
  await launch();
  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  await press('English', 'radio');
  await launch();
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});
