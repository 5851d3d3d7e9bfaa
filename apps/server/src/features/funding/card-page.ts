import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';

export async function serveCardPage(_app: FastifyInstance, _ctx: Context): Promise<void> {}
