import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotePermission, Notifier } from './notifications.types';

const CHANNEL = 'reminders';

async function permission(): Promise<NotePermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

export const notifier: Notifier = {
  permission,

  async ask(channel) {
    if ((await permission()) === 'blocked') return Linking.openSettings();
    // Android asks only once a channel exists.
    await nameChannel(channel);
    await Notifications.requestPermissionsAsync();
  },

  async replace(notes, channel) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notes.length === 0) return Notifications.dismissAllNotificationsAsync();
    if ((await permission()) !== 'granted') return;
    await nameChannel(channel);
    for (const { id, title, body, at } of notes) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },

  onTap(open) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.identifier);
    };
    take(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(take);
    return () => listener.remove();
  },
};
