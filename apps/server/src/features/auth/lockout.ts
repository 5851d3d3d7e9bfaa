import type { Context } from '../../context';

export async function forceLockout(_ctx: Context, _email: string): Promise<void> {}
