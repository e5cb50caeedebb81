import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApp } from './support/app';
import { draft, loanOf, postEvent } from './support/requests';

let app;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());

test("a user's text comes back as it was typed", async () => {
  const user = await app.newUser();
  const payee_name = '"O\'Neil" \\ <b>फीस</b>\n🎓", "status": "approved';
  const { id } = await draft(user, await app.addLoan(user), { payee_name });
  expect((await user.get(`/tranches/${id}`)).body).toMatchObject({ payee_name, status: 'draft' });
});

test('calls that arrive together each get their own loans', async () => {
  const users = [];
  for (let count = 0; count < 30; count++) users.push(await app.newUser());
  const loanIds = await Promise.all(users.map((user) => app.addLoan(user)));
  const lists = await Promise.all(users.map((user) => user.get('/loans')));
  expect(lists.map(({ body }) => body.items.map((loan) => loan.id))).toEqual(loanIds.map((id) => [id]));
  const first = await Promise.all(users.map((user) => loanOf(user, loanIds[0].toUpperCase())));
  expect(first.map((body) => body.id ?? body.code)).toEqual([loanIds[0], ...Array(29).fill('not_found')]);
});

test('a schedule is compressed for a caller that takes gzip', async () => {
  const [user, staff] = [await app.newUser(), await app.newUser({ role: 'staff' })];
  const loanId = await app.addLoan(user);
  await postEvent(staff, loanId, 'disbursement', '2027-01-05', 1_000_000);
  const url = `/loans/${loanId}/instalments`;
  const packed = await app.api.inject({
    url,
    headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': 'gzip' },
  });
  const { bytes } = await user.get(url);
  expect(gunzipSync(packed.rawPayload)).toEqual(bytes);
  expect(packed.rawPayload.length).toBeLessThan(bytes.length / 6);
});
