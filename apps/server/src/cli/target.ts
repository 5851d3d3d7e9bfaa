import { hasProductionSettings, readEnvironment } from '../settings/environment';
import { carryOut, type Progress, type StaffOrder } from './carry-out';
import type { StaffCommand, StaffResult } from './staff-command';

export interface Target {
  settings?: string;
  data?: string;
  databaseUrl?: string;
}

/** Runs a staff command on production or on a demo, and loads the code of that one only. */
export async function runOnTarget(
  target: Target,
  command: StaffCommand,
  order: StaffOrder,
  progress: Progress,
): Promise<StaffResult> {
  const environment = readEnvironment(target.settings);
  const demoNamed = target.data ?? target.databaseUrl;
  if (demoNamed || !(target.settings ?? hasProductionSettings(environment))) {
    const { runOnDemo } = await import('../sandbox/staff');
    return runOnDemo(target, command, order, progress);
  }
  const { openProduction } = await import('../assembly/production');
  const production = await openProduction(environment, 'stderr');
  return carryOut(production.ctx, command, order, progress).finally(production.close);
}
