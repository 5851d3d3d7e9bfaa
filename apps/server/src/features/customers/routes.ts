import type { Handlers } from '../../http/routes';

export const profileRoutes: Handlers = {};
