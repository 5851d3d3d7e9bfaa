import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountRoutes, type AccountParams } from './accountRoutes';
import { moneyRoutes, type MoneyParams } from './moneyRoutes';
import type { Route } from './route';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Support: { hardship?: boolean } | undefined;
  More: undefined;
};

/** The screens that open over Welcome or the tabs. */
export type PushedParams = MoneyParams & AccountParams & { TransactionDetail: { id: string } };

export type StackParams = PushedParams & {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export const tabRoutes: Record<keyof TabParams, Route> = {
  Home: { path: '', access: 'customer' },
  History: { path: 'history', access: 'customer' },
  Support: { path: 'support', access: 'customer', parse: { hardship: (text) => text === 'true' } },
  More: { path: 'more', access: 'customer' },
};

export const pushedRoutes: Record<keyof PushedParams, Route> = {
  ...moneyRoutes,
  ...accountRoutes,
  TransactionDetail: { path: 'history/entry', access: 'customer' },
};

/** Every screen there is. The Spanish walk must visit each. */
export const routes = {
  Welcome: { path: '', access: 'guest' } as Route,
  ...tabRoutes,
  ...pushedRoutes,
};

export type ScreenName = keyof typeof routes;

export function pushedNames(access: Route['access']): (keyof PushedParams)[] {
  const names = Object.keys(pushedRoutes) as (keyof PushedParams)[];
  return names.filter((name) => pushedRoutes[name].access === access);
}
