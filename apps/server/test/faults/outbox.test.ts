import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { raiseAlerts } from '../../src/modules/alerts/raise';
import { startMailServer } from '../support/mail-server';
import { alertWithNews } from '../support/news';
import { createTestDatabase, hasPostgres } from '../support/postgres';
import { eventually, openSite } from '../support/site';

describe.skipIf(!hasPostgres)('news, with two servers on one database,', () => {
  let database, site, one, two;
  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    const env = { LENDER_NAME: 'Vidya Finance', SUPPORT_CONTACT: '1800 000 000' };
    [one, two] = await Promise.all([site.serve(env), site.serve(env)]);
  });
  afterAll(async () => {
    await site?.close();
    await database?.drop();
  });

  /** Gives the addresses that the news is for. */
  async function raiseFor(count, subject) {
    const people = await Promise.all(Array.from({ length: count }, () => site.addCustomer()));
    const alerts = await Promise.all(
      people.map(async (person) => alertWithNews(person.id, await site.addLoan(person), subject)),
    );
    await raiseAlerts(site.db, alerts, new Date());
    return people.map((person) => person.email).sort();
  }
  const readersOf = (mail, subject) =>
    mail.messages.flatMap(({ to, raw }) => (raw.includes(`Subject: ${subject}\r\n`) ? to : [])).sort();
  const waiting = async (condition = 'true') =>
    (await site.pool.query(`select from outbox where channel = 'email' and ${condition}`)).rowCount;

  test('is mailed once to each reader, and goes by no SMS without a template', async () => {
    const readers = await raiseFor(40, 'Approved');
    await eventually(waiting).toBe(0);
    expect(readersOf(site.mail, 'Approved')).toEqual(readers);
    expect(site.mail.messages[0].text).toBe(
      'Open the app to see what to do.\r\n\r\nVidya Finance\r\nQuestions? Contact 1800 000 000\r\n',
    );
    expect(site.sms.messages).toEqual([]);
  });

  test('holds up no sign-in code, and outlives the servers that were sending it', async () => {
    site.mail.behaviour = 'hang';
    const readers = await raiseFor(12, 'Returned');
    await eventually(() => waiting('tries = 1')).toBe(10);
    await eventually(() => site.mail.ignored).toBe(10);
    site.mail.behaviour = 'accept';
    const caller = await site.addCustomer();
    await site.visitor.post('/auth/identify', { identifier: caller.customer_id });
    await eventually(() => site.mail.messages.at(-1).to).toBe(caller.email);
    expect(await waiting()).toBe(12);

    await Promise.all([one.kill(), two.kill()]);
    await site.serve();
    await site.pool.query(`update outbox set send_at = send_at - interval '30 seconds'`);
    await eventually(waiting).toBe(0);
    expect(readersOf(site.mail, 'Returned')).toEqual(readers);
  });

  test('waits for a mail server that is down', async () => {
    await site.mail.stop();
    const readers = await raiseFor(3, 'Disbursed');
    await eventually(() => waiting('tries >= 2')).toBe(3);
    const mail = await startMailServer(Number(new URL(site.mail.url).port));
    await eventually(waiting).toBe(0);
    await mail.stop();
    expect(readersOf(mail, 'Disbursed')).toEqual(readers);
    site.expectDiscreetLog(/mail server did not take news/);
  });
});
