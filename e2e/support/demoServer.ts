import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface DemoServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the real server, in memory, on a free port. `root` is the repository's folder. */
export async function startDemoServer(root: string, options: string[] = []): Promise<DemoServer> {
  const command = ['--import', 'tsx', 'apps/server/src/main.ts', 'demo', '--memory', '--port', '0'];
  const child = spawn(process.execPath, [...command, ...options], { cwd: root });
  process.once('exit', () => child.kill());

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    const read = (chunk: Buffer): void => {
      output = (output + chunk.toString()).slice(-10_000);
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+(?=\D)/.exec(output)?.[0];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('close', () => reject(new Error(`The demo server ended early:\n${output}`)));
  });

  return {
    url,
    async stop() {
      // It holds nothing worth a graceful end, and may be holding back an answer on purpose.
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}
