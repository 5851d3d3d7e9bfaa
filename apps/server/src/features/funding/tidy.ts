import type { Context } from '../../context';

export async function forgetExpiredCardLinks(_ctx: Context): Promise<void> {}
