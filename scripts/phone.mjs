// `npm run phone`: the demo, open to this network, and Expo's dev server with its QR code.
// Arguments go to the demo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ENV, ROOT, run, SPAWN, stopWithParent } from './shell.mjs';

stopWithParent();
run(['node', 'scripts/build.mjs']);

const demo = spawn(
  process.execPath,
  ['dist/bin/payday.js', 'demo', '--lan', ...process.argv.slice(2)],
  { cwd: ROOT, stdio: ['ignore', 'pipe', 'inherit'] },
);
const children = [demo];
const stopAll = () => children.forEach((child) => child.kill());
const ended = (child) => once(child, 'exit').then(([code]) => code);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

demo.stdout.pipe(process.stdout);
const demoEnded = ended(demo);
const greeted = once(demo.stdout, 'data').then(([text]) => /127\.0\.0\.1:(\d+)/.exec(text)?.[1]);
const port = await Promise.race([greeted, demoEnded.then(() => undefined)]);
if (!port) process.exit((await demoEnded) ?? 1);

const expo = spawn('expo', ['start', '--go', '--lan'], {
  ...SPAWN,
  cwd: join(ROOT, 'apps/mobile'),
  env: { ...ENV, EXPO_PUBLIC_API_PORT: port },
  stdio: 'inherit',
});
children.push(expo);
process.exitCode = (await Promise.race([demoEnded, ended(expo)])) ?? 0;
stopAll();
