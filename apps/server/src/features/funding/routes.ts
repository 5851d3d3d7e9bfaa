import type { Handlers } from '../../http/routes';

export const fundingRoutes: Handlers = {};
