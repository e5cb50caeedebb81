import { existsSync, readdirSync, readFileSync, readlinkSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { multipart, PDF } from '../support/app';
import { createTestDatabase, hasPostgres } from '../support/postgres';
import { eventually, openSite } from '../support/site';
import { FILE_HEAD, FORM_TYPE, formOf, MB, openUpload, pdfOf } from '../support/uploads';

describe.skipIf(!hasPostgres)('over a real socket', () => {
  let database, site, slow;
  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    await site.serve({ TRUST_PROXY: '127.0.0.1' });
    slow = await startSlowUpload();
  });
  afterAll(async () => {
    await site?.close();
    await database?.drop();
  });

  const upload = ({ user, request }, headers = {}) => openUpload(site.server, user, request, headers);
  const attach = ({ user, request }) => user.post(`/tranches/${request.id}/attachments`, multipart(PDF));

  /** Its pause passes while the other tests run. */
  async function startSlowUpload() {
    const borrower = await site.newBorrower();
    const file = pdfOf(2 * MB);
    const form = formOf(file);
    const { send, finish } = upload(borrower, { 'content-length': form.length });
    await send(form.subarray(0, MB));
    const pause = sleep(11_000);
    return { ...borrower, file, finish: () => pause.then(() => finish(form.subarray(MB))) };
  }

  const form = formOf(pdfOf(9 * MB));
  test.each([
    ['of a stated length', { 'content-length': form.length }],
    ['in chunks', {}],
  ])('an upload %s on an ended session is taken whole, and then answered 401', async (_, headers) => {
    const borrower = await site.newBorrower();
    await borrower.user.post('/auth/logout');
    const { send, finish } = upload(borrower, headers);
    for (let sent = 0; sent < 8 * MB; sent += MB) await send(form.subarray(sent, sent + MB));
    expect(await finish(form.subarray(8 * MB))).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  });

  /** Sends until the server hangs up, heeding nothing that it says. Gives up at 200 MB. */
  async function sendWithoutEnd(path, headers, start) {
    const socket = connect(Number(new URL(site.server.url).port), '127.0.0.1').on('error', () => undefined);
    const write = (text) => new Promise((resolve) => socket.write(text, resolve));
    const chunk = (text) => `${text.length.toString(16)}\r\n${text}\r\n`;
    const head = [`POST ${path} HTTP/1.1`, 'host: test', 'transfer-encoding: chunked', ...headers].join(
      '\r\n',
    );
    await write(`${head}\r\n\r\n${chunk(start)}`);
    let megabytes = 0;
    while (megabytes < 200 && !(await write(chunk('x'.repeat(MB))))) megabytes++;
    socket.destroy();
    return megabytes;
  }

  test('a body without end is cut off, wherever it is sent', async () => {
    const borrower = await site.newBorrower();
    const path = `/tranches/${borrower.request.id}/attachments`;
    const signedIn = [`authorization: Bearer ${borrower.user.token}`, `content-type: ${FORM_TYPE}`];
    const sent = {
      file: await sendWithoutEnd(path, signedIn, FILE_HEAD),
      beforeAnyPart: await sendWithoutEnd(path, signedIn, 'x'),
      signedOut: await sendWithoutEnd(path, signedIn.slice(1), FILE_HEAD),
      json: await sendWithoutEnd('/auth/identify', ['content-type: application/json'], '{"identifier":"'),
      unread: await sendWithoutEnd('/auth/logout', signedIn, 'x'),
    };
    // 30 MB is read, and the two sockets' buffers take some more.
    expect(Object.entries(sent).filter(([, megabytes]) => megabytes > 80)).toEqual([]);
  });

  test('a file over the limit is told so: at once if its length is stated, and else when it has been sent', async () => {
    const borrower = await site.newBorrower();
    const tooLarge = { status: 413, body: { message: 'This file is over 10 MB' } };
    const stated = upload(borrower, { 'content-length': 5000 * MB });
    await stated.send(FILE_HEAD);
    expect(await stated.answer).toMatchObject(tooLarge);
    expect(await upload(borrower).finish(formOf(pdfOf(12 * MB)))).toMatchObject(tooLarge);
  });

  test("stalled uploads take up only their sender's 16 places and no memory, and give the places back", async () => {
    const status = `/proc/${site.server.pid}/status`;
    const megabytes = () => /VmRSS:\s+(\d+)/.exec(readFileSync(status, 'utf8'))[1] / 1024;
    const before = existsSync(status) && megabytes();
    const full = formOf(pdfOf(10 * MB - 1000));
    const [other, ...friends] = await Promise.all(Array.from({ length: 4 }, site.newBorrower));
    const stalled = friends.flatMap((friend) =>
      Array.from({ length: 16 }, () => upload(friend, { 'content-length': full.length })),
    );
    await Promise.all(stalled.map(({ send }) => send(full.subarray(0, -1))));

    expect((await attach(friends[0])).body.message).toMatch(/^You can have 16 uploads under way at once/);
    // 480 MB has been sent. Memory that is free but not yet collected counts here too.
    if (before) expect(megabytes() - before).toBeLessThan(200);
    expect((await attach(other)).status).toBe(201);

    stalled.forEach(({ abort }) => abort());
    await eventually(async () => (await attach(friends[0])).status).toBe(201);
    const temporaryFiles = () =>
      readdirSync(`/proc/${site.server.pid}/fd`).filter((fd) =>
        readlinkSync(`/proc/${site.server.pid}/fd/${fd}`).includes('edloan-upload'),
      );
    // The one that is left is the slow upload's.
    if (before) await eventually(async () => temporaryFiles().length).toBe(1);
  });

  test('the 121st upload in ten minutes is refused, for that user alone', async () => {
    const [borrower, other] = [await site.newBorrower(), await site.newBorrower()];
    const { user, request } = borrower;
    const notAFile = () => user.post(`/tranches/${request.id}/attachments`, multipart(Buffer.from('text')));
    for (let batch = 0; batch < 24; batch++) {
      for (const reply of await Promise.all(Array.from({ length: 5 }, notAFile)))
        expect(reply.status).toBe(415);
    }
    expect((await attach(borrower)).body.message).toMatch(/^Too many uploads\. Try again in \d+ minutes$/);
    expect((await attach(other)).status).toBe(201);
  });

  test('the 601st sign-in call in a minute is refused, for that address alone', async () => {
    // These addresses are only text in the header that a proxy would add.
    const identify = (address) =>
      site.visitor.post('/auth/identify', { identifier: '99999999' }, { 'x-forwarded-for': address });
    await identify('192.0.2.1');
    await site.pool.query("update rate_limits set resets_at = now() + interval '4 minutes'");
    const statuses = [];
    for (let batch = 0; batch < 75; batch++) {
      const replies = await Promise.all(Array.from({ length: 8 }, () => identify('192.0.2.1')));
      statuses.push(...replies.map((reply) => reply.status));
    }
    expect(statuses.sort()).toEqual([...Array(599).fill(404), 429]);
    expect((await identify('192.0.2.2')).status).toBe(404);
  });

  test('an upload that has paused for longer than any call may take still finishes', async () => {
    const { status, body } = await slow.finish();
    expect(status).toBe(201);
    expect((await slow.user.get(`/attachments/${body.id}/file`)).bytes.equals(slow.file)).toBe(true);
  });
});
