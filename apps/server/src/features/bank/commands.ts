import type { StaffCommand } from '../../cli/staff-command';
import { exportCommand, filesCommand } from './file-commands';
import { importCommand, resolveCommand, unmatchedCommand } from './notice-commands';

export const bankCommands: StaffCommand[] = [
  exportCommand,
  importCommand,
  filesCommand,
  unmatchedCommand,
  resolveCommand,
];
