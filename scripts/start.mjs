// `npm start`: the demo, in this same process, so that signals reach it.
import { run, stopWithParent } from './shell.mjs';

stopWithParent();
run(['node', 'scripts/build.mjs']);
process.argv.splice(2, 0, 'demo');
await import('../dist/bin/payday.js');
