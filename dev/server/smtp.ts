import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type Mail = { subject: string; text: string };

export type SmtpServer = { port: number; receivedMail: Mail[]; close: () => Promise<void> };

type SmtpServerOptions = {
  /** Defaults to a free port. */
  port?: number;
  onMail?: (mail: Mail) => void;
};

/** Starts an SMTP server on loopback that keeps mail in memory and relays nothing. */
export async function startSmtpServer({
  port = 0,
  onMail,
}: SmtpServerOptions = {}): Promise<SmtpServer> {
  const receivedMail: Mail[] = [];

  async function receiveMail(stream: Readable): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    receivedMail.push({ subject, text });
    onMail?.({ subject, text });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) =>
      void receiveMail(stream).then(() => callback(), callback),
  });
  server.on('error', error => console.error(`SMTP server: ${error.message}`));
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    receivedMail,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
