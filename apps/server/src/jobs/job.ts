import type { Context } from '../context';

/** Background work. It may run twice, or on several servers at once, with the same result. */
export interface Job {
  name: string;
  everySeconds: number;
  /** Does all that is due. Long work stops early once `signal` is aborted. */
  run(ctx: Context, signal?: AbortSignal): Promise<void>;
}
