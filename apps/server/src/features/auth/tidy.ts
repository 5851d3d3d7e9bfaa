import type { Context } from '../../context';

export async function forgetExpiredSignIns(_ctx: Context): Promise<void> {}
