import type { StaffCommand } from '../../cli/staff-command';

export const bankCommands: StaffCommand[] = [];
