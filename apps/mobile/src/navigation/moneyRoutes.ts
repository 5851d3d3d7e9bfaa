import type { Route } from './route';

export type MoneyParams = {
  Pay: { amount_cents?: number; scheduled_for?: string; funding_method_id?: string } | undefined;
  Receipt: { id: string };
  DueDate: { date?: string } | undefined;
  CantPay: undefined;
};

export const moneyRoutes: Record<keyof MoneyParams, Route> = {
  Pay: { path: 'pay', access: 'customer', parse: { amount_cents: Number } },
  Receipt: { path: 'receipt', access: 'customer' },
  DueDate: { path: 'due-date', access: 'customer' },
  CantPay: { path: 'cant-pay', access: 'customer' },
};
