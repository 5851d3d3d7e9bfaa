import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/**
 * Messages of database and mail errors quote bound values and addresses, so only the kind of an
 * error, its codes and its stack frames are logged.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const frames = (error.stack ?? '').replace(error.message, '').match(/^\s+at .*/gm) ?? [];
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames: frames.map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError },
      // Without a message of our own, pino would log the error's.
      hooks: {
        logMethod(args, method) {
          const [first] = args;
          const error: unknown = first instanceof Error ? first : Object(first).err;
          const quoted = error instanceof Error && [undefined, error.message].includes(args[1]);
          method.apply(this, quoted ? [first, 'failed'] : args);
        },
      },
    },
    destination,
  );
}
