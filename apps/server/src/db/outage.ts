// The network's codes, then SQLSTATE classes: connection, resources, operator intervention.
const OUTAGE_CODE = /^(E(CONN|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|NOENT|AI_AGAIN)|08|53|57P)/;
// `pg` gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client .*not queryable)/;

/** Whether an error means that the database is away, rather than that our code is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as { code?: string };
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}
