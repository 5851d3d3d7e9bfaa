import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { launchAs, press, pressTab, t } from '../../../test/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: {
    executionEnvironment: 'standalone',
    expoConfig: { scheme: jest.requireActual('../../../brand.json').scheme },
  },
}));

const card = (number: string) => ({ number, expiry: '08/30', cvc: '123', postal_code: '65806' });

/** Plays the browser sheet: sends these forms to the real card page, then returns or is closed. */
async function addCard(forms: Record<string, string>[], { closed = false } = {}) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (page, returnUrl) => {
    let url = '';
    for (const form of forms) {
      const reply = await axios.post(page, new URLSearchParams(form).toString(), {
        maxRedirects: 0,
        validateStatus: null,
      });
      url = reply.headers.location ?? '';
    }
    const returned = !closed && returnUrl && url.startsWith(returnUrl);
    return returned ? { type: 'success', url } : ({ type: 'dismiss' } as never);
  });
  await launchAs();
  await pressTab('More');
  await press(t('more.link.Funding'));
  await press(t('methods.addCard'));
}

test("a declined card comes back through the app's own link, with the processor's message", async () => {
  await addCard([card('4000000000000002'), { leave: '1' }]);
  await screen.findByText(t('failure.declined'));
  expect(screen.getAllByTestId('funding-method')).toHaveLength(2);
  expect(jest.mocked(openAuthSessionAsync).mock.calls[0]?.[1]).toBe('paydayaccount://card-return');
});

test('a card saved just before the sheet was closed is listed all the same', async () => {
  await addCard([card('4000000000009995')], { closed: true });
  expect(await screen.findByText(/9995/)).toBeOnTheScreen();
});
