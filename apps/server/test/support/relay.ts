import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from './programs';

/** What to do about something that the caller sends: pass it on, lose it, or break the connection. */
export type Meddler = (sent: Buffer, caller: Socket) => 'pass' | 'lose' | 'cut' | 'pass, then cut';

/** A network path to one of the test's own services on loopback. `url` is the service's address by way of it. */
export async function startRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const sockets = new Set<Socket>();
  let meddle: Meddler | null = null;

  const server = createServer({ noDelay: true }, (caller) => {
    const service = connect({ host: '127.0.0.1', port: servicePort, noDelay: true });
    for (const [socket, other] of [
      [caller, service],
      [service, caller],
    ]) {
      sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => sockets.delete(socket) && other.end());
    }
    service.pipe(caller);
    caller.on('data', (sent) => {
      const fate = meddle?.(sent, caller) ?? 'pass';
      if (fate.startsWith('pass')) service.write(sent);
      if (fate.endsWith('cut')) caller.destroy();
    });
  });
  url.port = String(await listenOnLoopback(server));

  return {
    url: url.href,
    async during<Result>(meddler: Meddler, work: () => Promise<Result>) {
      meddle = meddler;
      return work().finally(() => (meddle = null));
    },
    stop() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
