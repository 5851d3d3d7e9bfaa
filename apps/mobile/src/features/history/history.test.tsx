import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, pressTab, t } from '../../../test/app';

test('History lists, filters and opens rows, and rewords them with the language', async () => {
  await launchAs({ tier: 'Silver', loan: { fee_cents: 5000 } });
  await pressTab('History');
  await waitFor(() => expect(screen.getAllByTestId('history-row')).toHaveLength(3));

  await press(t('history.filter.discount'), 'radio');
  await waitFor(() => expect(screen.getAllByTestId('history-row')).toHaveLength(1));
  expect(screen.getByTestId('history-row')).toHaveTextContent(/VIP discount of 5%.*−\$2\.50/);

  await pressTab('More');
  await press('Español', 'radio');
  await pressTab('History');
  await press(/Descuento VIP/);
  expect(await screen.findByText('Saldo que quedó')).toBeOnTheScreen();
  expect(screen.getByText('$347.50')).toBeOnTheScreen();
});

test('History says what will show there while there is nothing', async () => {
  await launchAs({ loan: null });
  await pressTab('History');
  expect(await screen.findByText(t('history.emptyTitle'))).toBeOnTheScreen();
});
