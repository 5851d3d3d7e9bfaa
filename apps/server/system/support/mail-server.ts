import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which asks for a password and keeps what it is sent. */
export class MailServer {
  private readonly received: { to: string; raw: string }[] = [];
  private server?: SMTPServer;
  private port = 0;

  get url() {
    return `smtp://lender:p%40ss@127.0.0.1:${this.port}`;
  }

  /** After a stop, it comes back on the same port. */
  async start() {
    const server = new SMTPServer({
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 10,
      onAuth: ({ username, password }, _, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
      onData: (stream, { envelope }, done) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        text(stream).then((raw) => (this.received.push({ to, raw }), done()), done);
      },
    });
    // A sender that is killed resets its connections.
    server.on('error', () => undefined);
    await new Promise<void>((listening) => server.listen(this.port, '127.0.0.1', listening));
    this.port = (server.server.address() as AddressInfo).port;
    this.server = server;
  }

  async stop() {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((closed) => server.close(closed));
  }

  /** Whole messages with their headers, oldest first, with wrapped lines joined. */
  mailTo(email: string) {
    const messages = this.received.filter(({ to }) => to === email);
    return messages.map(({ raw }) => raw.replaceAll('=\r\n', '').replaceAll('\r\n', '\n'));
  }
}
