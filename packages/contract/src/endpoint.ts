import { z } from 'zod';
import { ERROR_CODES } from './codes';
import { Values } from './fields';

/** One route. Its key in `endpoints` is its method and path. */
export interface Endpoint {
  summary: string;
  /** Needs no bearer token. */
  open?: true;
  /** Needs an `Idempotency-Key` header. */
  keyed?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** 200 unless given; 204 where there is no `reply`. */
  status?: 201 | 202;
  reply?: z.ZodType;
}

export const ErrorReply = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    // With these two, a client can word the error again in another language.
    values: Values.optional(),
    field_keys: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
