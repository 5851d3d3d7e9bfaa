import path from 'node:path';
import { startDemoServer, type DemoServer } from '../../../e2e/support/demoServer';
import { NOW, Sandbox } from '../../../e2e/support/sandbox';

declare global {
  var demoServer: DemoServer | undefined;
}

/** One real server for all the tests. They share its clock, so none may move it. */
export default async function startServer(): Promise<void> {
  const server = await startDemoServer(path.resolve(__dirname, '../../..'));
  globalThis.demoServer = server;
  process.env.DEMO_URL = server.url;
  await new Sandbox(server.url).clock(NOW);
}
