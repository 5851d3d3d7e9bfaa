import swagger from '@fastify/swagger';
import { API_PREFIX } from '@payday/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { answerError, sendRefusal } from './errors';

const BODY_LIMIT_BYTES = 32 * 1024;

/** Many clients label every POST as JSON, also one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parse(request, text, done)),
  );
}

/** Fastify with our validation, errors, health check and OpenAPI, and no feature yet. */
export async function createHttpServer(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    routerOptions: { maxParamLength: 500 },
    trustProxy: ctx.settings.trustedProxies.length > 0 && ctx.settings.trustedProxies,
    frameworkErrors: answerError,
  });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not_found'), request, reply));
  acceptEmptyJson(app);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Payday Loan Account', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
  app.get('/healthz', { schema: { hide: true } }, async () => {
    await ctx.db.run({ text: 'select 1' });
    return { status: 'ok' };
  });
  return app;
}
