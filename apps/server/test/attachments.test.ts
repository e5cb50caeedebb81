import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { multipart, PDF, startApp } from './support/app';
import { draft, submit } from './support/requests';
import { MB, pdfOf } from './support/uploads';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

let app, user, request;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  user = await app.newUser();
  request = await draft(user, await app.addLoan(user));
});

const attach = (bytes, name?: string, headers = {}) =>
  user.post(`/tranches/${request.id}/attachments`, multipart(bytes, name), headers);
const attached = async () => (await user.get(`/tranches/${request.id}`)).body.attachments;

test('a file of exactly 10 MB comes back byte for byte, as a download', async () => {
  const file = pdfOf(10 * MB);
  const { status, body } = await attach(file, 'फीस.pdf');
  expect([status, body.file_name, body.size_bytes]).toEqual([201, 'फीस.pdf', 10 * MB]);
  const { bytes, headers } = await user.get(`/attachments/${body.id}/file`);
  expect(bytes.equals(file)).toBe(true);
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  expect(headers['content-disposition']).toMatch(/^attachment;/);
});

test.each([
  ['one byte over 10 MB', pdfOf(10 * MB + 1), 413, 'This file is over 10 MB'],
  ['far over 10 MB', pdfOf(14 * MB), 413, 'This file is over 10 MB'],
  ['empty', Buffer.alloc(0), 422, 'This file is empty'],
  [
    'a page named as a PDF',
    Buffer.from('<html><body>Fees</body></html>'),
    415,
    'Only PDF, JPG and PNG files can be attached',
  ],
])('a file that is %s is refused with its cause', async (_, bytes, status, message) => {
  expect(await attach(bytes)).toMatchObject({ status, body: { message } });
  expect(await attached()).toEqual([]);
});

test('the content decides the type and the end of the name', async () => {
  expect((await attach(PNG, 'scan.pdf')).body).toMatchObject({ mime: 'image/png', file_name: 'scan.png' });
  expect((await attach(PDF, 'fees.html')).body.file_name).toBe('fees.html.pdf');
});

test('a body with no file is refused', async () => {
  const url = `/tranches/${request.id}/attachments`;
  const form = new FormData();
  form.append('file', 'text');
  expect((await user.post(url, form)).body.code).toBe('no_file');
  expect((await user.post(url, { file: 'x' })).status).toBe(415);
});

test('a repeated upload makes one attachment, even the fifth', async () => {
  for (let count = 0; count < 4; count++) await attach(PDF);
  const key = { 'idempotency-key': 'fifth' };
  const first = await attach(PDF, 'a.pdf', key);
  expect(await attach(PDF, 'a.pdf', key)).toMatchObject({ status: 201, body: first.body });
  expect((await attach(PNG, 'a.pdf', key)).status).toBe(409);
  expect((await attach(PDF)).body.message).toBe('A request can have at most 5 attachments');
  expect((await user.get(`/attachments/${first.body.id}/file`)).bytes).toEqual(PDF);
});

test('files change only until the request is submitted, and a removed one leaves the store', async () => {
  const [kept, removed] = [(await attach(PDF)).body, (await attach(PDF)).body];
  await user.delete(`/attachments/${removed.id}`);
  await expect(app.services.files.read(removed.file_key)).rejects.toThrow();
  await submit(user, request);
  expect((await attach(PDF)).status).toBe(409);
  expect((await user.delete(`/attachments/${kept.id}`)).status).toBe(409);
  expect(await attached()).toEqual([kept]);
});
