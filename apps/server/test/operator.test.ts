import { LAKH } from '@edloan/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startApp } from './support/app';
import { hasPostgres } from './support/postgres';
import { runCli } from './support/process';
import { APPROVED, inboxOf, loanOf, requestAt } from './support/requests';

describe.skipIf(!hasPostgres)("the operator's command line, beside a running app", () => {
  let app;
  beforeAll(async () => void (app = await startApp()));
  afterAll(() => app.stop());

  const edloan = (...args) => runCli(args, { DATABASE_URL: app.databaseUrl });
  const identify = (identifier) => app.visitor.post('/auth/identify', { identifier });
  const refusal = (message) => ({ status: 1, stderr: `edloan: ${message}\n` });

  test('staff add makes an account that opens the queue, and staff remove ends it', async () => {
    const add = (mobile) =>
      edloan('staff', 'add', '--id', '09000001', '--name', 'Priya Menon', '--mobile', mobile);
    expect(await add('12345')).toMatchObject(
      refusal('--mobile must be a 10-digit Indian mobile, or start with + and its country code'),
    );
    expect(await add('+91 98765-43210')).toMatchObject({
      status: 0,
      stdout: '09000001 can now sign in as staff.\n',
    });
    const staff = await app.signIn('9876543210');
    expect((await staff.get('/staff/tranches')).status).toBe(200);

    expect((await edloan('staff', 'remove', '--id', '09000001')).status).toBe(0);
    expect((await staff.get('/staff/tranches')).status).toBe(401);
    expect((await identify('09000001')).status).toBe(404);
  });

  test("staff add takes a customer's ID only with their own mobile, and keeps their details", async () => {
    const customer = await app.addCustomer({ name: 'Asha Rao', email: 'asha@example.org' });
    const add = (mobile) =>
      edloan('staff', 'add', '--id', customer.customer_id, '--name', 'Priya', '--mobile', mobile);

    expect(await add('9000000009')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is the customer Asha Rao'),
    });
    expect(await app.customerRow(customer.id)).toEqual(customer);
    expect((await add(customer.mobile)).status).toBe(0);
    expect(await app.customerRow(customer.id)).toEqual({ ...customer, role: 'staff' });
  });

  test('tranche void rejects an approved request once, with its event and alert, and frees the limit', async () => {
    const [user, staff] = [await app.newUser(), await app.newUser({ role: 'staff' })];
    const loanId = await app.addLoan(user);
    const { id, number } = await requestAt(user, staff, loanId, APPROVED);
    const voidIt = (which = id) => edloan('tranche', 'void', which, '--reason', 'The wire came back');

    expect(await voidIt('TR-77')).toMatchObject(refusal('There is no request TR-77'));
    expect(await voidIt(number)).toMatchObject({ status: 0, stdout: expect.stringContaining('₹1,00,000') });
    expect(await voidIt()).toMatchObject({ status: 1, stderr: expect.stringContaining('is Rejected') });
    const { events } = (await user.get(`/tranches/${id}`)).body;
    expect(events.slice(3)).toMatchObject([
      { to_status: 'rejected', actor: null, note: 'The wire came back' },
    ]);
    expect((await inboxOf(user))[0].body).toContain('The wire came back');
    expect((await loanOf(user, loanId)).available_limit).toBe(10 * LAKH);
  });

  test('unlock lets a locked customer sign in at once, even one who has had all their codes', async () => {
    const { id, customer_id } = await app.addCustomer();
    for (let codes = 0; codes < 19; codes++) await app.signIn(customer_id);
    const { challenge_id } = (await identify(customer_id)).body;
    for (let tries = 0; tries < 5; tries++)
      await app.visitor.post('/auth/verify', { challenge_id, code: '000000' });
    expect((await identify(customer_id)).status).toBe(423);

    expect(await edloan('unlock', '77777777')).toMatchObject(refusal('There is nobody with the ID 77777777'));
    expect((await edloan('unlock', customer_id)).status).toBe(0);
    expect((await app.signIn(customer_id)).id).toBe(id);
  });
});
