import type { Handlers } from '../../http/routes';

export const supportRoutes: Handlers = {};
