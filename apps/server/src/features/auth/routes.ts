import type { Handlers } from '../../http/routes';

export const authRoutes: Handlers = {};
