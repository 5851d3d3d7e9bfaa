import type { Handlers } from '../../http/routes';

export const applicationRoutes: Handlers = {};
