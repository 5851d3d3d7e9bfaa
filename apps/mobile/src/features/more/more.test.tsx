import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { launchAs, press, pressTab, t } from '../../../test/app';
import { queryClient } from '../../api/cache';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

test("Leave a review opens the page that the lender set for this phone's store", async () => {
  await launchAs();
  await pressTab('More');
  await screen.findByText(t('common.demo'));
  const review_urls = { ios: 'https://example.com/ios', android: 'https://example.com/android' };
  await act(async () =>
    queryClient.setQueryData<object>(['GET /config'], (config) => ({ ...config, review_urls })),
  );
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  await press(t('more.review'));
  expect(openURL).toHaveBeenCalledWith(`https://example.com/${Platform.OS}`);
});
