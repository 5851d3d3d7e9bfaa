import type { StaffCommand } from '../../cli/staff-command';

export const contentCommands: StaffCommand[] = [];
