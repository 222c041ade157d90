import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  source: string;
}

/** Starts an SMTP server on loopback that keeps the mail it receives. Port 0 picks a free port. */
export async function startSmtpServer(port = 0) {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      void text(stream).then((source) => {
        messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source });
        callback();
      });
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
