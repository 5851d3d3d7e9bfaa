import type { Handlers } from '../../http/routes';

export const contentRoutes: Handlers = {};
