import { focusManager, onlineManager } from '@tanstack/react-query';
import { resetCache, restoreCache } from './api/cache';
import { keepAccountLanguage } from './api/languageSync';
import { keepReminders } from './features/reminders/keepReminders';
import { hideFromAppSwitcher } from './native/appSwitcher';
import { useConnection, watchConnection } from './state/connection';
import { restoreLanguage } from './state/language';
import { forgetLock, restoreLock, useLock, watchAbsences } from './state/lock';
import { onSignOut, restoreSession, useSession } from './state/session';

/** Reads what the device saved, before the first screen is drawn. No part of it can fail. */
export async function restoreSaved(): Promise<void> {
  await Promise.all([restoreLanguage(), restoreSession()]);
  const { token, id } = useSession.getState();
  await Promise.all([restoreCache(id), token && restoreLock()]);
}

/** Ties the stores to the device and to each other, until the returned function is called. */
export function connectStores(): () => void {
  hideFromAppSwitcher();
  const stops = [
    useConnection.subscribe(({ offline }) => onlineManager.setOnline(!offline)),
    useLock.subscribe(({ away, locked }) => focusManager.setFocused(!away && !locked)),
    useSession.subscribe((now, before) => now.id !== before.id && resetCache(now.id)),
    onSignOut(() => void forgetLock()),
    watchConnection(),
    watchAbsences(),
    keepAccountLanguage(),
    keepReminders(),
  ];
  return () => stops.forEach((stop) => stop());
}
