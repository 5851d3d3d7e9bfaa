import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFailed } from '../api/failure';
import { Loaded, Screen } from '../components';
import type { ScreenName } from './routes';

type LaterName = Exclude<ScreenName, 'Welcome' | 'Home'>;
type LaterScreens = Partial<Record<LaterName, ComponentType>>;

let loaded: LaterScreens | undefined;

/** Fetches the other screens' code. It is a query so that a failure can be retried like any other. */
export function useLaterScreens(enabled = true): UseQueryResult<LaterScreens> {
  return useQuery({
    queryKey: ['screens'],
    queryFn: async (): Promise<LaterScreens> => {
      loaded = await import('./laterScreens').catch(() => {
        throw new RequestFailed({ kind: 'unreachable' });
      });
      return loaded;
    },
    enabled: enabled && !loaded,
    // Offline it comes from the phone's bundle or the service worker.
    networkMode: 'always',
    refetchOnReconnect: true,
    structuralSharing: false,
  });
}

const made = new Map<LaterName, ComponentType>();

/** A screen whose code is fetched after the first screen is drawn. */
export function later(name: LaterName): ComponentType {
  function LaterScreen(): ReactElement {
    const { t } = useTranslation();
    const code = useLaterScreens();
    const screen = (loaded ?? code.data)?.[name];
    if (screen) return createElement(screen);
    return (
      <Screen title={t('common.loading')}>
        <Loaded query={code}>{() => null}</Loaded>
      </Screen>
    );
  }
  const screen = made.get(name) ?? LaterScreen;
  made.set(name, screen);
  return screen;
}
