// This runs before any dependency is there, so it imports none.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fail, ROOT, run } from './shell.mjs';

const packagesIn = (file) => JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages;

/** npm writes this last, as its record of what it installed. */
const INSTALLED = 'node_modules/.package-lock.json';

function matchesLock() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

/** Installs the locked dependencies, unless they are there. */
export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    fail(`This needs Node.js 20.19 or later, and is running on ${process.version}.`);
  }
  const fresh = !existsSync(join(ROOT, INSTALLED));
  if (!fresh && matchesLock()) return;
  console.error('Installing dependencies…');
  const verb = fresh ? ['ci'] : ['install', '--no-save'];
  run(['npm', ...verb, '--include=dev', '--ignore-scripts', '--loglevel=error']);
}
