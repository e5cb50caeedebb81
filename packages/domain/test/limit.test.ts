import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as domain from '../src';
import { sumOf } from '../src';
import { SEEDED } from './support';

const START = '2026-01-01';

test('no accepted submit takes disbursed plus open past sanctioned, or makes a fourth open request', () => {
  const fields = {
    purpose: 'other',
    payee_type: 'borrower',
    payee_name: 'A',
    payee_account_ref: '1',
    payee_bank_code: null,
    payee_reference: null,
    needed_by: START,
  };
  const share = fc.integer({ min: -1, max: 60 });
  fc.assert(
    fc.property(fc.nat(100), fc.array(share, { minLength: 5 }), (disbursed_amount, amounts) => {
      const loan = {
        product: 'institution',
        status: 'active',
        sanctioned_amount: 100,
        disbursed_amount,
        maturity_date: null,
        open_requests: [],
      };
      for (const amount of amounts) {
        const problems = domain.checkRequest(
          { ...fields, amount, fee_currency: null, fee_foreign_amount: null },
          loan,
          START,
        );
        const accepted = !domain.checkLoan(loan, START) && Object.keys(problems).length === 0;
        const fits = disbursed_amount + sumOf(loan.open_requests, (open) => open.amount) + amount <= 100;
        expect(accepted).toBe(amount > 0 && fits && loan.open_requests.length < 3);
        if (accepted) loan.open_requests.push({ amount });
      }
    }),
    SEEDED,
  );
});
