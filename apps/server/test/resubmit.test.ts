import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@edloan/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { expireStagedFiles } from '../src/modules/tranches/staging';
import { multipart, PDF, startApp } from './support/app';
import { decide, draft, submit } from './support/requests';

let app, user, staff, loanId, returned, sent;
beforeAll(async () => {
  app = await startApp();
  staff = await app.newUser({ role: 'staff' });
});
afterAll(() => app.stop());

const upload = (name: string, fields = {}, to = returned, by = user) =>
  by.post(`/tranches/${to.id}/attachments`, multipart(PDF, name, fields));
const stage = async (name: string) => (await upload(name, { staged: 'true' })).body;
const read = async (by = user) => (await by.get(`/tranches/${returned.id}`)).body;
const names = ({ attachments }) => attachments.map((file) => file.file_name);
const resubmit = (changes, more = {}, headers = {}) =>
  user.post(
    `/tranches/${returned.id}/submit`,
    { declaration: true, version: returned.version, changes, ...more },
    headers,
  );

beforeEach(async () => {
  user = await app.newUser();
  loanId = await app.addLoan(user);
  const first = await draft(user, loanId);
  sent = (await upload('Old.pdf', {}, first)).body;
  const reviewed = await decide(staff, (await submit(user, first)).body, 'under_review');
  returned = (await decide(staff, reviewed.body, 'returned', { remark: 'Wrong invoice' })).body;
});

test('fields and files change together at the resubmit, and not before', async () => {
  const [fresh, abandoned] = [await stage('New.pdf'), await stage('Abandoned.pdf')];
  expect(names(await read())).toEqual(['Old.pdf']);
  expect((await staff.get(`/attachments/${fresh.id}/file`)).status).toBe(404);

  const changes = { fields: { payee_name: 'Hill College' }, attach: [fresh.id], detach: [sent.id] };
  const key = { 'idempotency-key': 'resubmit' };
  const { body } = await resubmit(changes, {}, key);
  expect(body).toMatchObject({ status: 'submitted', payee_name: 'Hill College', amount: returned.amount });
  expect(names(await read(staff))).toEqual(['New.pdf']);
  expect((await staff.get(`/attachments/${fresh.id}/file`)).bytes).toEqual(PDF);
  for (const gone of [sent, abandoned])
    await expect(app.services.files.read(gone.file_key)).rejects.toThrow();
  expect((await resubmit(changes, {}, key)).body).toEqual(body);
});

test.each([
  ['an amount over the limit', { fields: { amount: 9_000_000_000 } }, {}, 422],
  ['an old version', {}, { version: 1 }, 409],
  ['a file that is not there', { attach: [randomUUID()] }, {}, 409],
])('a resubmit refused for %s changes nothing, and can be tried again', async (_, fault, more, status) => {
  const fresh = await stage('New.pdf');
  const before = await read();
  const changes = { fields: { payee_name: 'Hill College' }, attach: [fresh.id], detach: [sent.id] };
  expect((await resubmit({ ...changes, ...fault }, more)).status).toBe(status);
  expect(await read()).toEqual(before);
  expect((await user.get(`/attachments/${sent.id}/file`)).bytes).toEqual(PDF);
  expect(names((await resubmit(changes)).body)).toEqual(['New.pdf']);
});

test('a fifth file can be swapped for another, but not joined by a sixth', async () => {
  for (const name of ['2', '3', '4', '5']) expect((await upload(`${name}.pdf`)).status).toBe(201);
  const attach = [(await stage('6.pdf')).id];
  expect((await resubmit({ attach })).body.code).toBe('too_many_files');
  expect(names((await resubmit({ attach, detach: [sent.id] })).body)).toHaveLength(5);
});

test("another request's file can be neither attached, detached nor replaced by its id", async () => {
  const other = await draft(user, loanId);
  const id = randomUUID();
  expect((await upload('Other.pdf', { id }, other)).body.id).toBe(id);
  expect((await upload('Same id.pdf', { id })).status).toBe(409);
  expect((await upload('Bad id.pdf', { id: 'seven' })).status).toBe(422);
  expect((await resubmit({ attach: [id] })).body.code).toBe('attachment_gone');
  expect((await resubmit({ detach: [id] })).status).toBe(200);
  expect(names((await user.get(`/tranches/${other.id}`)).body)).toEqual(['Other.pdf']);
});

test('a plain resubmit leaves staged files out', async () => {
  await stage('New.pdf');
  expect(names((await submit(user, returned)).body)).toEqual(['Old.pdf']);
});

test('a staged file is let go after a week, or when twenty newer ones wait', async () => {
  const staged = [];
  for (let count = 0; count < 21; count++) staged.push((await stage(`${count}.pdf`)).id);
  const isKept = async (id) => (await resubmit({ attach: [id], fields: { payee_name: '.' } })).status === 422;
  expect([await isKept(staged[0]), await isKept(staged[1])]).toEqual([false, true]);

  const inDays = (days) => new Date(app.services.clock.now().getTime() + days * DAY_MS);
  await expireStagedFiles(app.services.db, inDays(6));
  expect(await isKept(staged[1])).toBe(true);
  await expireStagedFiles(app.services.db, inDays(8));
  expect(await isKept(staged[1])).toBe(false);
  expect(names(await read())).toEqual(['Old.pdf']);
});
