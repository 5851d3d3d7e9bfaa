import type { NotificationRequestInput } from 'expo-notifications';

interface Tap {
  notification: { request: { identifier: string } };
}

function fresh() {
  return {
    permission: { granted: false, canAskAgain: true },
    planned: [] as NotificationRequestInput[],
    lastTap: null as Tap | null,
    onTap: new Set<(tap: Tap) => void>(),
  };
}

/** The phone's notification centre. Its owner allows notifications when asked. */
export const centre = fresh();

export function resetCentre(): void {
  Object.assign(centre, fresh());
}

export function tapNotification(identifier: string): void {
  const tap = { notification: { request: { identifier } } };
  centre.lastTap = tap;
  centre.onTap.forEach((listener) => listener(tap));
}

/** Stands in for expo-notifications. */
export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: async () => (centre.permission = { granted: true, canAskAgain: true }),
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    void centre.planned.push(request),
  cancelAllScheduledNotificationsAsync: async () => void (centre.planned = []),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener: (listener: (tap: Tap) => void) => {
    centre.onTap.add(listener);
    return { remove: () => centre.onTap.delete(listener) };
  },
};
