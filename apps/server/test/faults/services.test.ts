import { execFileSync } from 'node:child_process';
import { readdirSync, renameSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import which from 'which';
import { multipart, PDF } from '../support/app';
import { createTestDatabase, hasPostgres } from '../support/postgres';
import { postEvent, submit } from '../support/requests';
import { dayFromNow, openSite } from '../support/site';
import { expectUploadToRecover, MB, NO_FILES } from '../support/uploads';

const NOT_SENT = {
  status: 503,
  body: { message: 'We could not send you a code just now. Try again, or contact support' },
};

describe.skipIf(!hasPostgres)('a server whose', () => {
  let database, site;
  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    await site.serve();
  });
  afterEach(() => channelsWill('accept', 'accept'));
  afterAll(async () => {
    await site?.close();
    await database?.drop();
  });

  function channelsWill(sms, mail) {
    [site.sms.behaviour, site.mail.behaviour] = [sms, mail];
  }
  const identify = ({ customer_id }) => site.visitor.post('/auth/identify', { identifier: customer_id });
  const verify = ({ body: { challenge_id } }, code) =>
    site.visitor.post('/auth/verify', { challenge_id, code });
  const storedFiles = () =>
    readdirSync(site.files, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

  // Linux's limit on the size of a file fails a write part-way, as a full disk does, and needs no root.
  test.skipIf(!which.sync('prlimit', { nothrow: true }))(
    'folder is full keeps no part of the file',
    async () => {
      const limitFilesTo = (bytes) =>
        execFileSync('prlimit', [`--pid=${site.server.pid}`, `--fsize=${bytes}:`]);
      await expectUploadToRecover(await site.newBorrower(), async (fail) => {
        const before = storedFiles().length;
        limitFilesTo(MB / 2);
        await fail().finally(() => limitFilesTo('unlimited'));
        expect(storedFiles()).toHaveLength(before);
      });
      site.expectDiscreetLog(/EFBIG/);
    },
  );

  test('folder is away refuses only what needs a file', async () => {
    const [other, staff] = [await site.newBorrower(), await site.newUser({ role: 'staff' })];
    const kept = (await other.user.post(`/tranches/${other.request.id}/attachments`, multipart(PDF))).body;
    await postEvent(staff, other.loanId, 'disbursement', dayFromNow(0), 1000);
    const documents = `/loans/${other.loanId}/documents`;
    await expectUploadToRecover(await site.newBorrower(), async (fail) => {
      renameSync(site.files, `${site.files}-away`);
      await fail();
      expect(await other.user.get(`/attachments/${kept.id}/file`)).toMatchObject(NO_FILES);
      expect(await other.user.post(documents, { kind: 'amortisation' })).toMatchObject(NO_FILES);
      expect((await submit(other.user, other.request)).status).toBe(200);
      renameSync(`${site.files}-away`, site.files);
    });
    expect((await other.user.get(`/attachments/${kept.id}/file`)).bytes).toEqual(PDF);
    expect((await other.user.get(documents)).body.items).toEqual([]);
    site.expectDiscreetLog(/ENOENT/);
  });

  test.each(['refuse', 'hang'])(
    'SMS gateway or mail server will %s sends the code by the other',
    async (fault) => {
      const [abroad, atHome] = [await site.addCustomer(), await site.addCustomer()];
      channelsWill(fault, 'accept');
      const byMail = await identify(abroad);
      channelsWill('accept', fault);
      const bySms = await identify(atHome);
      expect(byMail.body.sent_to).toEqual([expect.stringContaining('@')]);
      expect(bySms.body.sent_to).toEqual([expect.not.stringContaining('@')]);
      expect((await verify(byMail, site.mail.codeFor(abroad.email))).status).toBe(200);
      expect((await verify(bySms, site.sms.codeFor(atHome.mobile))).status).toBe(200);
    },
  );

  test('channels give no answer counts the code as sent, and takes it when it arrives', async () => {
    const customer = await site.addCustomer();
    channelsWill('send in silence', 'hang');
    const sent = await identify(customer);
    expect(sent.body.confirmed).toBe(false);
    expect((await identify(customer)).body.code).toBe('resend_too_soon');
    expect((await verify(sent, site.sms.codeFor(customer.mobile))).status).toBe(200);
  });

  test("channels are both down does not count the tries against the hour's 20 codes", async () => {
    const customer = await site.addCustomer();
    channelsWill('refuse', 'refuse');
    for (let tries = 0; tries < 21; tries++) expect(await identify(customer)).toMatchObject(NOT_SENT);
    channelsWill('accept', 'accept');
    expect((await site.signIn(customer)).id).toBe(customer.id);
    site.expectDiscreetLog(/mail server did not take a sign-in code \(status 5\d\d\)/);
  });
});
