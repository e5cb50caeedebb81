import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApp } from '../support/app';
import { seededChance } from './chance';
import { dayAt, newModel, plusDays } from './model';

export const MODES = ['full_emi', 'simple_interest', 'partial_interest'] as const;
const RATES = ['10', '10.75', '11.5', '12', '13.35', '18', '25'];

/** The real app on PostgreSQL and a fake clock, with a member of staff and a seeded source of choices. */
export async function openWorld(seed: number) {
  const app = await startApp({}, { checkReplies: false });
  const chance = seededChance(seed);
  const folder = mkdtempSync(path.join(tmpdir(), 'edloan-simulation-'));
  const today = () => dayAt(app.clock.now());
  let [count, opened] = [0, 0];
  const unique = (prefix: string) => `${prefix}-${++count}`;

  async function openLoan() {
    const parties = [await app.newUser(), ...(chance.oneIn(2) ? [await app.newUser()] : [])];
    const tenure_months = chance.pick([8, 12, 18, 24, 36, 204]);
    const repayment_mode = chance.pick(MODES);
    const studyDays = chance.between(10, Math.min(tenure_months, 36) * 14);
    const terms = {
      sanctioned_amount: chance.pick([20_000, 10_00_000, 1_25_00_000, 10_00_00_000]) * 100,
      annual_rate: chance.pick(RATES),
      tenure_months,
      repayment_mode,
      due_day: chance.pick([1, 5, 15, 28, 29, 30, 31]),
      moratorium_end: repayment_mode === 'full_emi' ? null : plusDays(today(), studyDays),
      partial_amount: repayment_mode === 'partial_interest' ? chance.pick([10, 2000, 25_000]) * 100 : null,
      day_count: chance.pick(['monthly', 'monthly', 'actual_365']),
    };
    const number = unique('EDU');
    const id = await app.addLoan(parties[0], terms, {
      loan_number: number,
      co_applicant_id: parties[1]?.id ?? null,
    });
    return newModel({
      id,
      number,
      terms,
      parties,
      openedAt: app.clock.now(),
      staysPlain: opened++ % 3 === 0,
    });
  }

  /** Sends a write, and fails unless the answer is the one that the model expects. Gives a success's body. */
  async function write(loan, user, method, url, body, expected: number) {
    const headers = chance.oneIn(2) ? { 'idempotency-key': unique('key') } : undefined;
    const reply = await user[method](url, body, headers);
    assert.equal(reply.status, expected, `${url} ${JSON.stringify(body)} got ${JSON.stringify(reply.body)}`);
    if (expected >= 400) return null;
    if (headers)
      loan.sent.push({ user, method, url, body, headers, status: reply.status, reply: reply.body });
    return reply.body;
  }

  return {
    ...{ app, chance, folder, today, unique, openLoan, write },
    staff: await app.newUser({ role: 'staff' }),
    async close() {
      rmSync(folder, { recursive: true });
      await app.stop();
    },
  };
}
