import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export type Environment = Record<string, string | undefined>;

/** The process's environment, with a settings file laid over it. */
export function readEnvironment(file?: string): Environment {
  return { ...process.env, ...(file && parseEnv(readFileSync(file, 'utf8'))) };
}

/** One is enough: half a set of settings must be an error, and never fall back to the demo. */
export const hasProductionSettings = (environment: Environment): boolean =>
  Object.keys(environment).some((name) => name.startsWith('PAYDAY_') && environment[name]);
