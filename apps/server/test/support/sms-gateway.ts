import { createServer } from 'node:http';
import { createInbox } from './inbox';
import { listenOnLoopback } from './programs';

/** A stand-in for the lender's gateway, in the manner of Kannel's sendsms. */
export async function startSmsGateway() {
  const inbox = createInbox<{ to: string; text: string }>();
  const server = createServer((request, reply) => {
    if (inbox.behaviour === 'hang') return void inbox.ignored++;
    if (inbox.behaviour === 'cut') return request.socket.destroy();
    if (inbox.behaviour === 'refuse with 200') return reply.end('ERROR: template mismatch');
    const query = new URL(request.url!, 'http://127.0.0.1').searchParams;
    const [to, text] = [query.get('to'), query.get('text')];
    if (inbox.behaviour === 'refuse' || !to || !text) return reply.writeHead(503).end(`Cannot reach ${to}`);
    inbox.messages.push({ to, text });
    if (inbox.behaviour === 'send in silence') return;
    return reply.writeHead(202).end('0: Accepted for delivery');
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}/cgi-bin/sendsms?to={to}&text={text}`;

  return Object.assign(inbox, {
    url,
    env: { SMS_URL: url },
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}
