import type { Handlers } from '../../http/routes';
import { readAccount } from '../account/change';
import { presentHome } from './present-home';

export const loanRoutes: Handlers = {
  'GET /loan': async (call) => presentHome(call, await readAccount(call.ctx, call.customerId)),
};
