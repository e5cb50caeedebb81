import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { customers } from '../../src/modules/customers/tables';
import { openLoan } from '../../src/modules/loans/write';
import { openPostgres } from '../../src/platform/database/postgres';
import { FIELDS, TERMS } from './app';
import { startMailServer } from './mail-server';
import { startServer } from './process';
import { draft } from './requests';
import { startSmsGateway } from './sms-gateway';

export const dayFromNow = (days: number) =>
  new Date(Date.now() + (days * 24 + 5.5) * 3_600_000).toISOString().slice(0, 10);

/** Waits for something that the server does in its own time. */
export const eventually = (probe: () => unknown) => expect.poll(probe, { timeout: 45_000, interval: 50 });

/**
 * What a lender runs `edloan serve` among: its database, a folder, a mail server and an SMS gateway. Users call the
 * server that was started last, and `via(server)` gives the same session on another.
 */
export async function openSite(databaseUrl: string) {
  const [mail, sms, database] = await Promise.all([
    startMailServer(),
    startSmsGateway(),
    openPostgres(databaseUrl),
  ]);
  const folder = mkdtempSync(path.join(tmpdir(), 'edloan-site-'));
  const files = path.join(folder, 'files');
  const env = { DATABASE_URL: databaseUrl, FILES_URL: files, ...mail.env, ...sms.env };
  const servers: Awaited<ReturnType<typeof startServer>>[] = [];
  const secrets = [FIELDS.payee_account_ref, FIELDS.payee_name];

  function clientWith(token?: string, server?: { url: string }) {
    const call =
      (method: string) =>
      async (url: string, payload?: object, more = {}) => {
        const isForm = payload instanceof FormData;
        const headers = {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(!isForm && { 'content-type': 'application/json' }),
          ...more,
        };
        const body = isForm ? payload : JSON.stringify(payload);
        const reply = await fetch((server ?? servers.at(-1)).url + url, { method, headers, body });
        const bytes = Buffer.from(await reply.arrayBuffer());
        const isJson = reply.headers.get('content-type')?.includes('json');
        return { status: reply.status, bytes, body: isJson ? JSON.parse(String(bytes)) : null };
      };
    const via = (other: { url: string }) => clientWith(token, other);
    return { token, via, get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
  }
  const visitor = clientWith();

  let count = 0;
  async function addCustomer(fields = {}) {
    const customer_id = String(40_000_000 + ++count);
    const contacts = { mobile: `97${customer_id}`, email: `person${count}@example.org` };
    secrets.push(customer_id, contacts.email);
    const row = { customer_id, ...contacts, name: 'A Customer', type: 'student', created_at: new Date() };
    return (
      await database.db
        .insert(customers)
        .values({ ...row, ...fields })
        .returning()
    )[0];
  }

  async function signIn({ customer_id, mobile }) {
    const { challenge_id } = (await visitor.post('/auth/identify', { identifier: customer_id })).body;
    const { body } = await visitor.post('/auth/verify', { challenge_id, code: sms.codeFor(mobile) });
    secrets.push(challenge_id, body.token);
    return { ...clientWith(body.token), id: body.customer.id, role: body.role };
  }

  function addLoan({ id }, terms = {}, openedAt = new Date()) {
    const parties = { customer_id: id, co_applicant_id: null };
    const details = {
      product: 'student_international',
      security: 'unsecured',
      collateral_note: null,
      draw_until: null,
      draw_hold: null,
    };
    const loan_number = `EDU-SITE-${++count}`;
    secrets.push(loan_number);
    return openLoan(database.db, { loan_number, ...parties, ...details }, { ...TERMS, ...terms }, openedAt);
  }

  const newUser = async (fields = {}) => signIn(await addCustomer(fields));

  return {
    ...{ env, files, mail, sms, visitor, addCustomer, signIn, newUser, addLoan },
    db: database.db,
    pool: database.pool,
    get server() {
      return servers.at(-1);
    },
    async serve(change = {}) {
      const server = await startServer('serve', { ...env, ...change });
      servers.push(server);
      return server;
    },
    /** A signed-in borrower with a loan, and a draft on it. */
    async newBorrower() {
      const user = await newUser();
      const loanId = await addLoan(user);
      const newDraft = (fields = {}) => draft(user, loanId, { needed_by: dayFromNow(6), ...fields });
      return { user, loanId, newDraft, request: await newDraft() };
    },
    /** Runs `work` while no write to a table can go on. It is given a way to wait until some are held up. */
    async holdingUp(
      table: string,
      work: (untilWaiting: (count?: number) => Promise<void>) => Promise<unknown>,
    ) {
      const client = await database.pool.connect();
      const blocked = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
      const waiting = async () => (await database.pool.query(blocked, [client.processID])).rowCount;
      try {
        await client.query(`begin; lock table ${table} in share mode`);
        await work((least = 1) => eventually(waiting).toBeGreaterThanOrEqual(least));
      } finally {
        client.release(true);
      }
    },
    /** Fails unless the servers have logged such a fault, and nothing private with it. */
    expectDiscreetLog(fault: RegExp) {
      const log = servers.map((server) => server.output()).join('\n');
      expect(log).toMatch(fault);
      expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
      // Codes that were never delivered are not known here, so no number of their length may appear.
      expect(log.replace(/"(pid|hostname)":[^,]+/g, '')).not.toMatch(/(?<![\w:.-])\d{6}(?![\w-])/);
    },
    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([mail.stop(), sms.stop(), database.close()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
