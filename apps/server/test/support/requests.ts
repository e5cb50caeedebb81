import { expect } from 'vitest';
import { FIELDS, type TestUser } from './app';

export async function draft(user: TestUser, loanId: string, fields = {}) {
  const reply = await user.post(`/loans/${loanId}/tranches`, { ...FIELDS, ...fields });
  expect(reply.status, reply.body.message).toBe(201);
  return reply.body;
}

type Versioned = { id: string; version: number };

export const submit = (user: TestUser, { id, version }: Versioned, headers = {}) =>
  user.post(`/tranches/${id}/submit`, { declaration: true, version }, headers);

export const decide = (staff: TestUser, { id, version }: Versioned, status: string, more = {}) =>
  staff.post(`/staff/tranches/${id}/status`, { status, version, ...more });

/** A new request, taken through Submitted and then each of `statuses`. */
export async function requestAt(
  user: TestUser,
  staff: TestUser,
  loanId: string,
  statuses: string[],
  fields = {},
) {
  let reply = await submit(user, await draft(user, loanId, fields));
  for (const status of statuses) {
    const payout = { utr: `UTR-${reply.body.id}`, disbursed_on: '2027-01-06' };
    reply = await decide(staff, reply.body, status, { remark: 'A remark', ...payout });
  }
  expect(reply.status, reply.body.message).toBe(200);
  return reply.body;
}

export const APPROVED = ['under_review', 'approved'];

export const postEvent = (
  staff: TestUser,
  loan_id: string,
  kind: string,
  date: string,
  rupees: number,
  more = {},
) =>
  staff.post('/staff/account-events', {
    loan_id,
    kind,
    date,
    amount: rupees * 100,
    reference: `${kind}-${date}-${rupees}`,
    ...more,
  });

export const loanOf = async (user: TestUser, loanId: string) => (await user.get(`/loans/${loanId}`)).body;
export const rowsOf = async (user: TestUser, loanId: string) =>
  (await user.get(`/loans/${loanId}/instalments`)).body.items;
export const inboxOf = async (user: TestUser) => (await user.get('/alerts')).body.items;
