import { API_PREFIX, type EndpointName, type ErrorReply, type Reply } from '@payday/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';

export interface Answer<Body> {
  status: number;
  body: Body & Partial<ErrorReply>;
  headers: Record<string, unknown>;
}

export interface Sending {
  /** In place of `:id`. */
  id?: string;
  query?: Record<string, string>;
  /** A fresh `Idempotency-Key` is sent unless this is given. */
  key?: string;
  headers?: Record<string, string>;
}

export type Send = <N extends EndpointName>(
  name: N,
  body?: object,
  sending?: Sending,
) => Promise<Answer<Reply<N>>>;

/** Sends `METHOD /path` through the whole HTTP stack. */
export async function inject<Body>(
  app: FastifyInstance,
  line: string,
  options: Pick<InjectOptions, 'payload' | 'query' | 'headers'>,
): Promise<Answer<Body>> {
  const [method, url] = line.split(' ') as ['GET', string];
  const response = await app.inject({ method, url, ...options });
  const isJson = String(response.headers['content-type']).includes('json');
  const body = (isJson ? response.json() : response.body) as Answer<Body>['body'];
  return { status: response.statusCode, body, headers: response.headers };
}

export function clientOf(app: FastifyInstance, token?: string): Send {
  return (name, payload, { id = '', query, key = randomUUID(), headers } = {}) =>
    inject(app, name.replace(' ', ` ${API_PREFIX}`).replace(':id', id), {
      payload,
      query,
      headers: {
        'idempotency-key': key,
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
}
