import type { Notifier } from './notifications.types';

/** A closed page cannot notify without a push service, so in a browser the mail reminds alone. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  ask: async () => undefined,
  replace: async () => undefined,
  onTap: () => () => undefined,
};
