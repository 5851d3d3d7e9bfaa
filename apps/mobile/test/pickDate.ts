import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from './device';

/** Opens a date field's native picker, and picks this moment on the phone's calendar. */
export async function pickDate(label: string, date: Date) {
  device.pickedDate = date;
  const field = await screen.findByRole('button', { name: label });
  await act(async () => fireEvent.press(field));
  if (Platform.OS !== 'ios') return;
  const wheels = screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  await act(async () => wheels.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
  await act(async () => fireEvent.press(field));
}
