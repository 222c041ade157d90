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
  const pausedConnections: (() => void)[] = [];
  let mode: 'accept' | 'pause' | 'refuse' = 'accept';
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => {
      if (mode === 'pause') pausedConnections.push(callback);
      else callback(mode === 'refuse' ? Object.assign(new Error('Unavailable'), { responseCode: 421 }) : null);
    },
    onData: (stream, session, callback) => {
      void text(stream).then((source) => {
        messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source });
        callback();
      });
    },
  });
  // A client that is killed resets its connection, which is no failure of this server.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Withholds the greeting from new connections until `resumeConnections`. */
    pauseConnections: () => void (mode = 'pause'),
    refuseConnections: () => void (mode = 'refuse'),
    resumeConnections: () => {
      mode = 'accept';
      for (const sendGreeting of pausedConnections.splice(0)) sendGreeting();
    },
    countPausedConnections: () => pausedConnections.length,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
