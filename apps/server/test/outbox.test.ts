import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { eq } from 'drizzle-orm';
import { tidyOutbox } from '../src/modules/alerts/outbox';
import { raiseAlerts } from '../src/modules/alerts/raise';
import { sendNews } from '../src/modules/alerts/send-news';
import { outbox } from '../src/modules/alerts/tables';
import { customers } from '../src/modules/customers/tables';
import { isPartyToLoan } from '../src/modules/loans/party';
import { loans } from '../src/modules/loans/tables';
import { startApp } from './support/app';
import { alertWithNews } from './support/news';

const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];

let app, user, loanId, sent, tries, outcome, errors;
const senderFor =
  (channel) =>
  async (to, { subject }) => {
    tries.push(app.clock.now().getTime());
    if (outcome[channel] === 'accepted') sent.push(`${subject} to ${to}`);
    return { outcome: outcome[channel], cause: 'a test' };
  };

beforeAll(async () => {
  app = await startApp({ newsSenders: { email: senderFor('email'), mobile: senderFor('mobile') } });
});
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.set('2027-01-06T06:30:00Z');
  await app.db.delete(outbox);
  [sent, tries, errors, outcome] = [[], [], [], { email: 'accepted', mobile: 'accepted' }];
  user = await app.addCustomer({ email: 'asha@student.example', mobile: '9876543210' });
  loanId = await app.addLoan(user);
});

const raise = (subject, more = {}, db = app.db) =>
  raiseAlerts(db, [alertWithNews(user.id, loanId, subject, more)], app.clock.now());
const log = { warn: () => undefined, error: (message) => errors.push(message) };
const sendBatch = (channel = 'email', services = app.services) =>
  sendNews(services, { channel, isParty: isPartyToLoan }, log);
async function sendAll(channel = 'email') {
  while (await sendBatch(channel));
}
const change = (fields) => app.db.update(customers).set(fields).where(eq(customers.id, user.id));

describe('news', () => {
  test('goes once by each channel, to the address that the customer has by then', async () => {
    await raise('Returned', { once_key: 'k' });
    await raise('Returned', { once_key: 'k' });
    await raise('An alert alone', { news: undefined });
    await change({ email: 'new@student.example' });
    await Promise.all([sendAll(), sendAll(), sendAll('mobile')]);
    expect(sent.sort()).toEqual(['Returned to 9876543210', 'Returned to new@student.example']);
    expect(await app.db.$count(outbox)).toBe(0);
  });

  test('is undone with the transaction that caused it', async () => {
    const failing = app.db.transaction(async (tx) => {
      await raise('Approved', {}, tx);
      throw new Error('A later step failed');
    });
    await expect(failing).rejects.toThrow('A later step failed');
    expect(await app.db.$count(outbox)).toBe(0);
  });

  test.each([
    [{ alert_on_tranche: false }, 'New rate'],
    [{ alert_on_activity: false }, 'Returned'],
  ])('with %j is only "%s", also of what was waiting', async (settings, subject) => {
    const raiseBoth = () => Promise.all([raise('Returned'), raise('New rate', { kind: 'activity' })]);
    await raiseBoth();
    await change(settings);
    await raiseBoth();
    expect(await app.db.$count(outbox, eq(outbox.channel, 'email'))).toBe(3);
    await sendAll();
    expect(sent).toEqual(Array(2).fill(`${subject} to asha@student.example`));
  });

  test('does not reach someone who has since been taken off the loan', async () => {
    const parent = await app.addCustomer({ email: 'parent@family.example' });
    await app.db.update(loans).set({ co_applicant_id: parent.id }).where(eq(loans.id, loanId));
    await raise('Returned', { to: [user.id, parent.id] });
    await app.db.update(loans).set({ co_applicant_id: null }).where(eq(loans.id, loanId));
    await sendAll();
    expect(sent).toEqual(['Returned to asha@student.example']);
  });

  test('of a request goes ahead of a backlog of other news', async () => {
    for (let count = 0; count < 12; count++) await raise('New rate', { kind: 'activity' });
    app.clock.advance(SECOND);
    await raise('Returned');
    await sendBatch();
    expect(sent).toContain('Returned to asha@student.example');
    expect(sent.length).toBeLessThan(13);
  });

  test.each(['refused', 'unknown'])(
    'outlasts an hour of being %s, and then comes in order',
    async (fault) => {
      outcome.email = fault;
      await raise('Returned');
      for (let minutes = 0; minutes < 60; minutes++) {
        await sendAll();
        app.clock.advance(MINUTE);
      }
      expect(tries.length).toBeLessThan(40);
      await raise('Approved');
      await sendAll('mobile');
      outcome.email = 'accepted';
      app.clock.advance(2 * MINUTE);
      await sendAll();
      expect(sent).toEqual([
        'Returned to 9876543210',
        'Approved to 9876543210',
        'Returned to asha@student.example',
        'Approved to asha@student.example',
      ]);
    },
  );

  test('that a server took and never finished is taken by another after 30 s', async () => {
    await raise('Returned');
    const dying = { ...app.services, newsSenders: { email: () => Promise.reject(new Error('Killed')) } };
    await expect(sendBatch('email', dying)).rejects.toThrow('Killed');
    app.clock.advance(29 * SECOND);
    await sendAll();
    expect(sent).toEqual([]);
    app.clock.advance(SECOND);
    await sendAll();
    expect(sent).toHaveLength(1);
  });

  test('for a dead address is dropped after a week of tries, with a word in the log', async () => {
    outcome.email = 'refused';
    await raise('Returned');
    for (let hours = 0; hours < 300 && errors.length === 0; hours++) {
      await sendAll();
      app.clock.advance(HOUR);
    }
    expect(tries.length).toBeGreaterThan(7 * 24);
    expect(errors).toEqual([expect.stringContaining('dropped')]);
    expect(await app.db.$count(outbox, eq(outbox.channel, 'email'))).toBe(0);
  });

  test('saved while the clock was a year ahead goes once the clock is right', async () => {
    app.clock.set('2028-01-06T06:30:00Z');
    await raise('Returned');
    app.clock.set('2027-01-06T06:31:00Z');
    await tidyOutbox(app.db, [], app.clock.now());
    await sendAll();
    expect(sent).toHaveLength(1);
  });

  test('for a channel that is not set up is dropped after an hour, and no other', async () => {
    await raise('Returned');
    const channelsLeftAfter = async (ms) => {
      app.clock.advance(ms);
      await tidyOutbox(app.db, ['mobile'], app.clock.now());
      return (await app.db.select().from(outbox)).map((row) => row.channel).sort();
    };
    expect(await channelsLeftAfter(HOUR)).toEqual(['email', 'mobile']);
    expect(await channelsLeftAfter(SECOND)).toEqual(['email']);
  });
});
