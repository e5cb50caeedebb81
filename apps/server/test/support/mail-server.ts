import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createInbox } from './inbox';
import { listenOnLoopback } from './programs';

/** A real SMTP server on loopback. A message's `text` is its body, and `raw` has its headers too. */
export async function startMailServer(port = 0) {
  const inbox = createInbox<{ to: string; text: string; raw: string }>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (inbox.behaviour === 'hang') return void inbox.ignored++;
      done(inbox.behaviour === 'refuse' ? new Error(`No mailbox for ${address}`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const body = raw.slice(raw.indexOf('\r\n\r\n') + 4);
      inbox.messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, text: body, raw })));
      done();
    },
  });
  // A sender that is killed in mid-message resets its connection.
  server.on('error', () => undefined);
  const url = `smtp://127.0.0.1:${await listenOnLoopback(server.server, port)}`;

  return Object.assign(inbox, {
    url,
    env: { SMTP_URL: url, MAIL_FROM: 'loans@lender.example' },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}
