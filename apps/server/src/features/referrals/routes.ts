import type { Handlers } from '../../http/routes';

export const referralRoutes: Handlers = {};
