import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { multipart, PDF } from './app';

export const MB = 1024 * 1024;
export const FORM_TYPE = 'multipart/form-data; boundary=edge';
export const FILE_HEAD =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="invoice.pdf"\r\n\r\n';

export const pdfOf = (size: number) => Buffer.concat([PDF, Buffer.alloc(size - PDF.length, ' ')]);
export const formOf = (file: Buffer) =>
  Buffer.concat([Buffer.from(FILE_HEAD), file, Buffer.from('\r\n--edge--\r\n')]);

/** An attachment sent at the test's own pace. As on a phone, `finish` fails unless all of it could be sent. */
export function openUpload(server: { url: string }, { token }, request: { id: string }, headers = {}) {
  const call = http.request(`${server.url}/tranches/${request.id}/attachments`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${token}`, 'content-type': FORM_TYPE, ...headers },
  });
  const answer = once(
    call.on('error', () => undefined),
    'response',
  ).then(async ([reply]) => ({
    status: reply.statusCode,
    body: await json(reply),
  }));
  answer.catch(() => undefined);
  const closed = new Promise((resolve) =>
    call.once('close', () => resolve(new Error('The server hung up.'))),
  );
  async function send(bytes: Buffer | string) {
    const error = await Promise.race([new Promise((resolve) => call.write(bytes, resolve)), closed]);
    if (error) throw error;
  }
  return {
    send,
    answer,
    async finish(bytes: Buffer) {
      await send(bytes);
      call.end();
      return answer;
    },
    abort: () => void call.destroy(),
  };
}

export const NO_FILES = {
  status: 503,
  body: { message: 'Files cannot be saved or opened just now. Try again shortly' },
};

/** `outage` breaks the store, calls `fail` and mends it. The same upload must then succeed, once and whole. */
export async function expectUploadToRecover(
  { user, request },
  outage: (fail: () => Promise<void>) => Promise<unknown>,
) {
  const file = pdfOf(MB);
  const attach = () =>
    user.post(`/tranches/${request.id}/attachments`, multipart(file), { 'idempotency-key': 'upload' });
  const attached = async () => (await user.get(`/tranches/${request.id}`)).body.attachments;
  await outage(async () => expect(await attach()).toMatchObject(NO_FILES));
  expect(await attached()).toEqual([]);
  const { body } = await attach();
  expect(await attached()).toEqual([body]);
  expect((await user.get(`/attachments/${body.id}/file`)).bytes.equals(file)).toBe(true);
}
