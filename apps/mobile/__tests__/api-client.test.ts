import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { customerReply, doneReply } from '@edloan/domain/contract';
import { Directory, File, Paths } from 'expo-file-system';

import { loadWire } from '@/deferred/load';
import { api, download, upload } from '@/shared/lib/api';
import { beginSession, eraseSession, session } from '@/shared/lib/session/state';
import { startApp } from '@/shared/lib/start';
import { openFile, saveFile } from '@/shared/lib/storage';

import { phone } from './support';

// The demo never drops a reply or stalls, so each test scripts a server that does.
let answer;
const server = createServer((request, reply) => answer(request, reply.setHeader('connection', 'close')));
const sendJson = (reply, status, body) =>
  reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());
beforeEach(() => {
  phone.apiUrl = `http://127.0.0.1:${server.address().port}`;
  startApp(loadWire);
  beginSession({ token: 'secret', role: 'borrower', customer: { id: 'ananya', role: 'borrower' } });
});
afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
});

test('a write whose reply is lost is repeated with its key, and never without one', async () => {
  const keys = [];
  answer = (request, reply) => {
    keys.push(request.headers['idempotency-key']);
    if (keys.length < 3) request.socket.destroy();
    else sendJson(reply, 200, { ok: true });
  };
  await expect(api.post('/write', doneReply)).rejects.toMatchObject({
    kind: 'offline',
    outcomeUnknown: true,
  });
  await expect(api.post('/write', doneReply, {}, { idempotencyKey: 'k' })).resolves.toEqual({ ok: true });
  expect(keys).toEqual([undefined, 'k', 'k']);
});

test("a download carries the server's refusal, and a portal's page is not kept as a PDF", async () => {
  answer = (_, reply) => sendJson(reply, 404, { code: 'not_found', message: 'We could not find that' });
  await expect(download('/file', { name: 'a.pdf' })).rejects.toMatchObject({
    kind: 'refused',
    status: 404,
    message: 'We could not find that',
  });
  answer = (_, reply) => reply.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Campus Wi-Fi</h1>');
  await expect(download('/file', { name: 'a.pdf' })).rejects.toMatchObject({ kind: 'offline' });
});

test('a call that the phone cuts off when its 10 s are up has timed out', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'setTimeout', 'clearTimeout'],
  });
  answer = (request) => {
    jest.setSystemTime(Date.now() + 10_000);
    request.socket.destroy();
  };
  await expect(api.post('/write', doneReply)).rejects.toMatchObject({ kind: 'timeout' });
});

describe('a slow download', () => {
  async function start() {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const replied = new Promise((resolve) => (answer = (_, reply) => resolve(reply)));
    let progress = 0;
    const file = download('/file', { name: '../a.pdf', onProgress: (fraction) => (progress = fraction) });
    const reply = await replied;
    reply.writeHead(200, { 'content-type': 'application/pdf', 'content-length': 4 });
    async function send(text) {
      const before = progress;
      reply.write(text);
      while (progress === before) await new Promise(setImmediate);
    }
    return { file, send, reply };
  }

  test('finishes, however long it takes', async () => {
    const { file, send, reply } = await start();
    for (const letter of '%PD') {
      await send(letter);
      jest.advanceTimersByTime(25_000);
    }
    reply.end('F');
    const uri = await openFile(await file);
    expect(new File(uri).textSync()).toBe('%PDF');
    expect(uri).toMatch(/\/customers\/ananya\/[\w-]+\/[^/]*a\.pdf$/);
  });

  test('fails once it has stalled for 30 s', async () => {
    const { file, send } = await start();
    await send('%');
    jest.advanceTimersByTime(30_000);
    await expect(file).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('leaves no file if it ends after sign-out', async () => {
    const { file, send, reply } = await start();
    const failure = file.catch((error) => error);
    await send('%');
    await eraseSession();
    reply.end('PDF');
    expect(await failure).toMatchObject({ kind: 'cancelled' });
    expect(new Directory(Paths.document, 'customers', 'ananya').exists).toBe(false);
  });
});

test('an upload that is cut off by a 401 still ends in the lock', async () => {
  answer = (request, reply) =>
    request.url === '/me'
      ? sendJson(reply, 401, { code: 'signed_out', message: 'Sign in' })
      : request.socket.destroy();
  const locked = new Promise((resolve) => session.subscribe(resolve));
  const file = await saveFile(new Uint8Array([37, 80, 68, 70]), { name: 'a.pdf', mime: 'application/pdf' });
  await expect(upload('/files', doneReply, { file })).rejects.toMatchObject({ kind: 'offline' });
  expect(await locked).toMatchObject({ state: 'locked' });
});

test('a role that the app does not know asks for an update, where a new customer type is no error', async () => {
  const customer = {
    id: randomUUID(),
    customer_id: '1',
    name: 'A',
    mobile: null,
    email: null,
    created_at: '',
  };
  answer = (_, reply) => sendJson(reply, 200, { ...customer, type: 'trust', role: 'borrower' });
  await expect(api.get('/me', customerReply)).resolves.toMatchObject({ type: 'trust' });
  answer = (_, reply) => sendJson(reply, 200, { ...customer, type: 'student', role: 'auditor' });
  await expect(api.get('/me', customerReply)).rejects.toMatchObject({
    kind: 'outdated',
    message: expect.stringContaining('Update the app'),
  });
});
