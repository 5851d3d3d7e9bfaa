import type { Route } from './route';

export type AccountParams = {
  SignIn: undefined;
  SignUp: { ref?: string } | undefined;
  EnterCode: undefined;
  NewPassword: undefined;
  Apply: undefined;
  Profile: undefined;
  ChangeEmail: undefined;
  CloseAccount: undefined;
  Vip: undefined;
  Referrals: undefined;
  Faq: undefined;
  Blog: undefined;
  Article: { key: string };
};

export const accountRoutes: Record<keyof AccountParams, Route> = {
  SignIn: { path: 'sign-in', access: 'guest' },
  SignUp: { path: 'sign-up', access: 'guest' },
  EnterCode: { path: 'code', access: 'guest' },
  NewPassword: { path: 'profile/password', access: 'customer' },
  Apply: { path: 'apply', access: 'customer' },
  Profile: { path: 'profile', access: 'customer' },
  ChangeEmail: { path: 'profile/email', access: 'customer' },
  CloseAccount: { path: 'profile/close', access: 'customer' },
  Vip: { path: 'vip', access: 'customer' },
  Referrals: { path: 'referrals', access: 'customer' },
  Faq: { path: 'faq', access: 'customer' },
  Blog: { path: 'blog', access: 'customer' },
  Article: { path: 'blog/post', access: 'customer' },
};
