import type { ErrorReply } from '@payday/contract';
import { ERROR_CODES, type ErrorCode } from '@payday/contract/codes';
import { wordError, type CatalogKey, type Translate } from '@payday/locales';

export type Refusal = { kind: 'refused' } & ErrorReply['error'];

/** Every way in which a request can fail. */
export type Failure =
  /** Never sent, because the phone has no network. */
  | { kind: 'offline' }
  /** With these three there is no verdict: the server may or may not have done it. */
  | { kind: 'timeout' | 'unreachable' | 'server' }
  /** The sign-in that asked has ended, so the reply was dropped. */
  | { kind: 'abandoned' }
  /** The server said no, with a 4xx. */
  | Refusal;

export class RequestFailed extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind === 'refused' ? failure.code : failure.kind);
  }
}

/** Anything else that was thrown is a fault of ours, as a 500 is. */
export const failureOf = (error: unknown): Failure =>
  error instanceof RequestFailed ? error.failure : { kind: 'server' };

export function refusalOf(error: unknown): Refusal | undefined {
  const failure = failureOf(error);
  return failure.kind === 'refused' ? failure : undefined;
}

export const refusalCode = (error: unknown): ErrorCode | undefined => refusalOf(error)?.code;

export const isWorthRetrying = (error: unknown): boolean => !refusalOf(error);

/** Words a failure from its code when it is shown, so that a switch of language rewords it. */
export function describeFailure(t: Translate, error: unknown): string {
  const failure = failureOf(error);
  switch (failure.kind) {
    case 'refused':
      // A newer server may know a code that this build does not.
      return ERROR_CODES.includes(failure.code)
        ? wordError(t, failure.code, failure.values)
        : failure.message;
    case 'offline':
      return t('common.needsConnection');
    case 'timeout':
      return t('common.timeout');
    case 'unreachable':
      return t('common.unreachable');
    case 'abandoned':
      return t('error.signed_out');
    case 'server':
      return t('error.server_error');
  }
}

/** A refusal's faults by field name: catalog keys where the server gave them, else its own text. */
export function fieldErrorsOf(error: unknown): Record<string, string> {
  const refusal = refusalOf(error);
  return { ...refusal?.fields, ...refusal?.field_keys };
}

const CATALOG_KEY = /^\w+(\.\w+)+$/;

/** A form's error is a catalog key, or a sentence that is already worded. */
export function wordFieldError(t: Translate, message: string): string {
  return CATALOG_KEY.test(message)
    ? t(message as CatalogKey, { defaultValue: t('field.invalid') })
    : message;
}
