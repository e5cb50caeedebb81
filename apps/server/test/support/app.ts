import { randomUUID } from 'node:crypto';
import { LAKH, type Amendment, type EventKind, type Terms } from '@edloan/domain';
import { eq } from 'drizzle-orm';
import { buildApp, type AppOptions } from '../../src/app';
import { DEMO_CODE, openMemoryDatabase, standInServices } from '../../src/demo/stand-in';
import { customers } from '../../src/modules/customers/tables';
import { lockLoan, OPERATOR } from '../../src/modules/loans/access';
import type { LoanDetails } from '../../src/modules/loans/details';
import type { NewEvent } from '../../src/modules/loans/plan-write';
import { openLoan, writeAmendment } from '../../src/modules/loans/write';
import { openPostgres } from '../../src/platform/database/postgres';
import type { Services } from '../../src/platform/services';
import { createTestDatabase, execute, hasPostgres } from './postgres';

export { PDF } from './pdfs';

export const TERMS: Terms = {
  sanctioned_amount: 10 * LAKH,
  annual_rate: '12',
  tenure_months: 120,
  repayment_mode: 'full_emi',
  due_day: 5,
  moratorium_end: null,
  partial_amount: null,
  day_count: 'monthly',
  first_due_date: null,
};

export const FIELDS = {
  amount: LAKH,
  purpose: 'tuition',
  payee_type: 'institution',
  payee_name: 'Lakeshore University',
  payee_account_ref: 'LSU-448120',
  needed_by: '2030-01-20',
};

export function fakeClock(start: string) {
  let ms = Date.parse(start);
  return {
    now: () => new Date(ms),
    advance: (by: number) => void (ms += by),
    set: (instant: string) => void (ms = Date.parse(instant)),
  };
}

export function multipart(bytes: Buffer, name = 'invoice.pdf', fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }), name);
  return form;
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;
export type TestUser = Awaited<ReturnType<TestApp['newUser']>>;

/**
 * The real app on a fake clock (noon in India on 6 Jan 2027), on PostgreSQL where there is one. `dump` is SQL that
 * fills the database before it is migrated.
 */
export async function startApp(overrides: Partial<Services> = {}, options: AppOptions = {}, dump?: string) {
  const postgres = hasPostgres || dump ? await createTestDatabase() : null;
  if (postgres && dump) await execute(postgres.url, dump);
  const database = postgres ? await openPostgres(postgres.url) : await openMemoryDatabase();
  const clock = fakeClock('2027-01-06T06:30:00Z');
  const about = {
    lender_name: 'Test Lender',
    support_contact: null,
    payment_details: null,
    payment_upi_id: null,
  };
  const services = { ...standInServices(database, clock, about), ...overrides };
  const api = await buildApp(services, { checkReplies: true, logger: { level: 'error' }, ...options });

  function clientWith(token?: string) {
    const call =
      (method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE') =>
      async (url: string, payload?: object, headers = {}) => {
        const bearer = token ? { authorization: `Bearer ${token}` } : {};
        const reply = await api.inject({ method, url, payload, headers: { ...bearer, ...headers } });
        const isJson = String(reply.headers['content-type']).includes('json');
        return {
          status: reply.statusCode,
          headers: reply.headers,
          bytes: reply.rawPayload,
          body: isJson ? reply.json() : null,
        };
      };
    return {
      token,
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }
  const visitor = clientWith();

  async function signIn(identifier: string) {
    const { challenge_id } = (await visitor.post('/auth/identify', { identifier })).body;
    const { body } = await visitor.post('/auth/verify', { challenge_id, code: DEMO_CODE });
    return { ...clientWith(body.token), id: body.customer.id as string, customerId: identifier };
  }

  let count = 0;
  async function addCustomer(fields: Partial<typeof customers.$inferInsert> = {}) {
    const customer_id = String(30_000_000 + ++count);
    const row = {
      customer_id,
      name: `Customer ${count}`,
      mobile: `98${customer_id}`,
      created_at: clock.now(),
    };
    return (
      await database.db
        .insert(customers)
        .values({ ...row, type: 'student', ...fields })
        .returning()
    )[0]!;
  }

  return {
    api,
    services,
    clock,
    db: database.db,
    databaseUrl: postgres?.url,
    visitor,
    signIn,
    addCustomer,
    newUser: async (fields: Partial<typeof customers.$inferInsert> = {}) =>
      signIn((await addCustomer(fields)).customer_id),
    customerRow: async (id: string) =>
      (await database.db.select().from(customers).where(eq(customers.id, id)))[0]!,
    /** A sanctioned loan with nothing disbursed. */
    addLoan(borrower: { id: string }, terms: Partial<Terms> = {}, details: Partial<LoanDetails> = {}) {
      const loan: LoanDetails = {
        loan_number: `EDU${randomUUID().slice(0, 8)}`,
        customer_id: borrower.id,
        co_applicant_id: null,
        product: 'student_international',
        security: 'unsecured',
        collateral_note: null,
        draw_until: null,
        draw_hold: null,
        ...details,
      };
      return openLoan(database.db, loan, { ...TERMS, ...terms }, clock.now());
    },
    /** As a night's file would bring them, so that each counts from its own date. Amounts are in rupees. */
    importEvents(
      loanId: string,
      ...events: [kind: EventKind, date: string, rupees: number, reference?: string][]
    ) {
      const told = events.map(([kind, date, rupees, reference = `${kind}-${date}-${rupees}`]) => {
        return { kind, date, amount: Math.round(rupees * 100), reference, narration: '' };
      });
      return this.importFacts(loanId, { events: told });
    },
    importFacts(loanId: string, facts: Omit<Amendment<NewEvent>, 'source'>) {
      return database.db.transaction(async (tx) =>
        writeAmendment(
          tx,
          await lockLoan(tx, OPERATOR, loanId, 'decide'),
          { ...facts, source: 'import' },
          clock.now(),
        ),
      );
    },
    async stop() {
      await api.close();
      await database.close();
      await postgres?.drop();
    },
  };
}
