import { LAKH } from '@edloan/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeAmendment } from '../src/modules/loans/write';
import { lockLoan, OPERATOR } from '../src/modules/loans/access';
import { multipart, PDF } from './support/app';
import { createTestDatabase, hasPostgres } from './support/postgres';
import { startRelay } from './support/relay';
import { submit } from './support/requests';
import { hasSeaweed, startSeaweed } from './support/seaweed';
import { dayFromNow, eventually, openSite } from './support/site';
import { expectUploadToRecover } from './support/uploads';

/** More than the reminder job takes at once, so that both servers can have a share. */
const LOANS_DUE = 120;
const NO_SPACE = '<Error><Code>XMinioStorageFull</Code><Message>The store is full.</Message></Error>';

describe.skipIf(!hasPostgres || !hasSeaweed)('two servers on one database and one S3 store', () => {
  let database, site, seaweed, relay, one, two;

  async function addLoansDueSoon() {
    const lastWeek = new Date(Date.now() - 7 * 86_400_000);
    const payout = { kind: 'disbursement', reference: 'N1', amount: LAKH, reverses: null, narration: '' };
    for (let count = 0; count < LOANS_DUE; count++) {
      const id = await site.addLoan(
        await site.addCustomer(),
        { due_day: Number(dayFromNow(2).slice(8)) },
        lastWeek,
      );
      const loan = await lockLoan(site.db, OPERATOR, id, 'decide');
      await writeAmendment(
        site.db,
        loan,
        { source: 'import', events: [{ ...payout, date: dayFromNow(-8) }] },
        lastWeek,
      );
    }
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    [seaweed] = await Promise.all([startSeaweed(), addLoansDueSoon()]);
    relay = await startRelay(seaweed.env.S3_ENDPOINT);
    const env = { ...seaweed.env, S3_ENDPOINT: relay.url };
    [one, two] = await Promise.all([site.serve(env), site.serve(env)]);
  });
  afterAll(async () => {
    await site?.close();
    relay?.stop();
    await Promise.all([seaweed?.stop(), database?.drop()]);
  });

  const inTurn = (client, index) => client.via(index % 2 ? two : one);

  test('share a sign-in, its session and its end', async () => {
    const { customer_id, mobile } = await site.addCustomer();
    const { challenge_id } = (await site.visitor.via(one).post('/auth/identify', { identifier: customer_id }))
      .body;
    const code = site.sms.codeFor(mobile);
    const { token } = (await site.visitor.via(two).post('/auth/verify', { challenge_id, code })).body;
    const bearer = { authorization: `Bearer ${token}` };
    expect((await site.visitor.via(one).get('/me', undefined, bearer)).body.customer_id).toBe(customer_id);
    await site.visitor.via(two).post('/auth/logout', {}, bearer);
    expect((await site.visitor.via(one).get('/me', undefined, bearer)).status).toBe(401);
  });

  test('share the count of wrong codes, and of codes sent', async () => {
    const [guessed, eager] = [await site.addCustomer(), await site.addCustomer()];
    const identify = ({ customer_id }, index) =>
      inTurn(site.visitor, index).post('/auth/identify', { identifier: customer_id });
    const verify = ({ body: { challenge_id } }, code, index) =>
      inTurn(site.visitor, index).post('/auth/verify', { challenge_id, code });

    const challenge = await identify(guessed, 0);
    const wrong = site.sms.codeFor(guessed.mobile) === '000000' ? '111111' : '000000';
    const statuses = [];
    for (let tries = 0; tries < 5; tries++) statuses.push((await verify(challenge, wrong, tries)).status);
    expect(statuses).toEqual([422, 422, 422, 422, 423]);

    for (let sent = 0; sent < 20; sent++)
      await verify(await identify(eager, sent), site.sms.codeFor(eager.mobile), sent);
    expect(site.sms.messages.filter(({ to }) => to === eager.mobile)).toHaveLength(20);
    expect((await identify(eager, 0)).body.message).toMatch(/^Too many codes sent/);
  });

  test("share a loan's limit, and idempotency keys", async () => {
    const { user, newDraft } = await site.newBorrower();
    const drafts = await Promise.all(Array.from({ length: 6 }, () => newDraft({ amount: 4 * LAKH })));
    const submitAll = (shift) =>
      Promise.all(
        drafts.map((draft, index) =>
          submit(inTurn(user, index + shift), draft, { 'idempotency-key': draft.id }),
        ),
      );
    const [first, again] = await Promise.all([submitAll(0), submitAll(1)]);
    expect(first.map((reply) => reply.status).sort()).toEqual([200, 200, 422, 422, 422, 422]);
    const accepted = (replies) => replies.filter(({ status }) => status === 200).map(({ body }) => body);
    expect(accepted(again)).toEqual(accepted(first));
  });

  test('share files', async () => {
    const { user, request } = await site.newBorrower();
    const { id } = (await user.via(one).post(`/tranches/${request.id}/attachments`, multipart(PDF))).body;
    expect((await user.via(two).get(`/attachments/${id}/file`)).bytes).toEqual(PDF);
  });

  test('pass on live alerts', async () => {
    const { user, request } = await site.newBorrower();
    const { cursor } = (await user.via(two).get('/live')).body;
    const waiting = user.via(one).get(`/live?cursor=${cursor}`);
    await user.via(one).get('/me');
    await submit(user.via(two), request);
    // A wait that simply ran out would show the alert too, but only after these calls had all been made.
    async function keepCalling() {
      for (let calls = 0; calls < 200; calls++) await user.via(one).get('/me');
    }
    const calling = keepCalling();
    expect((await Promise.race([waiting, calling]))?.body.alerts).toMatchObject([
      { title: expect.stringMatching(/^Request TR-\d+ submitted$/) },
    ]);
    await calling;
  });

  function answerFull(sent, caller) {
    if (sent.includes('PUT /'))
      caller.end(
        `HTTP/1.1 507 Insufficient Storage\r\ncontent-length: ${NO_SPACE.length}\r\n\r\n${NO_SPACE}`,
      );
    return 'lose';
  }

  test.each([
    ['is full', (fail) => relay.during(answerFull, fail)],
    ['drops its connections', (fail) => relay.during(() => 'cut', fail)],
    ['hangs', (fail) => seaweed.freeze(fail)],
  ])('say so when the store %s, and carry on when it is back', async (_, outage) => {
    await expectUploadToRecover(await site.newBorrower(), outage);
    site.expectDiscreetLog(/FileStoreError/);
  });

  test('write each reminder once, even when they look at the loans again', async () => {
    const count = async (query) => (await site.pool.query(query)).rowCount;
    const reminded = "from alerts where kind = 'due_reminder'";
    async function expectOneEach() {
      await eventually(() => count('select from loans where remind_at <= now()')).toBe(0);
      expect(await count(`select distinct loan_id ${reminded}`)).toBe(LOANS_DUE);
      expect(await count(`select ${reminded}`)).toBe(LOANS_DUE);
    }
    await expectOneEach();
    await site.pool.query('update loans set remind_at = now()');
    await one.kill();
    await site.serve(seaweed.env);
    await expectOneEach();
  });
});
