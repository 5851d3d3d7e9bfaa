import fastifyStatic from '@fastify/static';
import { program } from 'commander';
import { resolve } from 'node:path';
import { createApp } from './assembly/app';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { scheduleJobs } from './jobs/runner';
import { createLog } from './log';
import { serveSandbox } from './sandbox/routes';
import { createSandbox, prepareSandbox, seedDemo } from './sandbox/sandbox';

program
  .command('demo')
  .option('--port <n>', 'port', '3000')
  .option('--memory')
  .option('--database-url <url>')
  .option('--web <dir>')
  .action(async (options: { port: string; databaseUrl?: string; web?: string }) => {
    const db = await (options.databaseUrl ? openPostgres(options.databaseUrl) : openEmbedded());
    const sandbox = createSandbox(db, createLog('warn'));
    await prepareSandbox(sandbox);
    await seedDemo(sandbox);
    const app = await createApp(sandbox.ctx);
    await serveSandbox(app, sandbox);
    if (options.web) {
      await app.register(fastifyStatic, { root: resolve(options.web), wildcard: false });
      app.get('/*', (_, reply) => reply.sendFile('index.html'));
    }
    scheduleJobs(sandbox.ctx, sandbox.jobs, () => sandbox.clock.heldAt === null);
    console.log(await app.listen({ host: '127.0.0.1', port: Number(options.port) }));
  });
await program.parseAsync();
