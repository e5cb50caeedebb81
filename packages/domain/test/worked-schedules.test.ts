import { expect, test } from 'vitest';
import { sumOf } from '../src';
import { payout, rowsFor, termsWith } from './support';

// In rupees, model-computed by two other implementations that agree.
// Each row is [number, due date, instalment, interest, principal, balance].
const WORKED = [
  {
    name: '20 lakh over ten years',
    terms: { annual_rate: '12', tenure_months: 120, repayment_mode: 'full_emi', due_day: 5 },
    payouts: [['2027-01-05', 2000000]],
    count: 120,
    total: 3443332,
    rows: [
      [1, '2027-02-05', 28694, 20000, 8694, 1991306],
      [2, '2027-03-05', 28694, 19913, 8781, 1982525],
      [120, '2037-01-05', 28746, 285, 28461, 0],
    ],
  },
  {
    name: 'four tranches on full EMIs',
    terms: {
      annual_rate: '11.5',
      tenure_months: 180,
      repayment_mode: 'full_emi',
      due_day: 5,
      moratorium_end: '2029-02-28',
    },
    payouts: [
      ['2026-08-20', 1200000],
      ['2027-01-12', 1100000],
      ['2027-08-20', 1100000],
      ['2028-01-12', 1100000],
    ],
    count: 180,
    total: 9177794,
    rows: [
      [1, '2026-09-05', 8567, 6049, 2518, 1197482],
      [2, '2026-10-05', 14018, 11476, 2542, 1194940],
      [6, '2027-02-05', 24783, 19695, 5088, 2282079],
      [7, '2027-03-05', 27007, 21870, 5137, 2276942],
      [30, '2029-02-05', 53573, 40883, 12690, 4253335],
      [31, '2029-03-05', 53573, 40761, 12812, 4240523],
      [180, '2041-08-05', 53684, 510, 53174, 0],
    ],
  },
  {
    name: 'four tranches on simple interest',
    terms: {
      annual_rate: '11.5',
      tenure_months: 180,
      repayment_mode: 'simple_interest',
      due_day: 5,
      moratorium_end: '2029-02-28',
    },
    payouts: [
      ['2026-08-20', 1200000],
      ['2027-01-12', 1100000],
      ['2027-08-20', 1100000],
      ['2028-01-12', 1100000],
    ],
    count: 180,
    total: 9422509,
    rows: [
      [1, '2026-09-05', 6049, 6049, 0, 1200000],
      [2, '2026-10-05', 11500, 11500, 0, 1200000],
      [6, '2027-02-05', 19818, 19818, 0, 2300000],
      [7, '2027-03-05', 22042, 22042, 0, 2300000],
      [30, '2029-02-05', 43125, 43125, 0, 4500000],
      [31, '2029-03-05', 56680, 43125, 13555, 4486445],
      [180, '2041-08-05', 56750, 539, 56211, 0],
    ],
  },
  {
    name: 'four tranches on partial interest',
    terms: {
      annual_rate: '11.5',
      tenure_months: 180,
      repayment_mode: 'partial_interest',
      due_day: 5,
      moratorium_end: '2029-02-28',
      partial_amount: 500000,
    },
    payouts: [
      ['2026-08-20', 1200000],
      ['2027-01-12', 1100000],
      ['2027-08-20', 1100000],
      ['2028-01-12', 1100000],
    ],
    count: 180,
    total: 10107704,
    rows: [
      [1, '2026-09-05', 5000, 6049, 0, 1200000],
      [2, '2026-10-05', 5000, 11500, 0, 1200000],
      [6, '2027-02-05', 5000, 19818, 0, 2300000],
      [7, '2027-03-05', 5000, 22042, 0, 2300000],
      [30, '2029-02-05', 5000, 43125, 0, 4500000],
      [31, '2029-03-05', 66384, 50508, 15876, 5254563],
      [180, '2041-08-05', 66488, 631, 65857, 0],
    ],
  },
  {
    name: 'a payout three days before the first due date',
    terms: { annual_rate: '12', tenure_months: 12, repayment_mode: 'full_emi', due_day: 5 },
    payouts: [['2027-01-02', 500000]],
    count: 12,
    total: 528586,
    rows: [
      [1, '2027-01-05', 39917, 493, 39424, 460576],
      [2, '2027-02-05', 44424, 4606, 39818, 420758],
      [12, '2027-12-05', 44429, 440, 43989, 0],
    ],
  },
  {
    name: 'a payout on a due date',
    terms: { annual_rate: '12', tenure_months: 12, repayment_mode: 'full_emi', due_day: 5 },
    payouts: [
      ['2027-01-05', 600000],
      ['2027-03-05', 400000],
    ],
    count: 12,
    total: 1062040,
    rows: [
      [1, '2027-02-05', 53309, 6000, 47309, 552691],
      [2, '2027-03-05', 53309, 5527, 47782, 504909],
      [3, '2027-04-05', 95542, 9049, 86493, 818416],
      [12, '2028-01-05', 95544, 946, 94598, 0],
    ],
  },
  {
    name: 'a due day of 31',
    terms: { annual_rate: '11', tenure_months: 15, repayment_mode: 'full_emi', due_day: 31 },
    payouts: [['2026-12-31', 80000000]],
    count: 15,
    total: 85991536,
    rows: [
      [1, '2027-01-31', 5732769, 733333, 4999436, 75000564],
      [2, '2027-02-28', 5732769, 687505, 5045264, 69955300],
      [3, '2027-03-31', 5732769, 641257, 5091512, 64863788],
      [4, '2027-04-30', 5732769, 594585, 5138184, 59725604],
      [14, '2028-02-29', 5732769, 103673, 5629096, 5680697],
      [15, '2028-03-31', 5732770, 52073, 5680697, 0],
    ],
  },
  {
    name: 'a rounded EMI that repays early',
    terms: { annual_rate: '24', tenure_months: 204, repayment_mode: 'full_emi', due_day: 5 },
    payouts: [['2027-01-05', 10000]],
    count: 199,
    total: 40565,
    rows: [
      [1, '2027-02-05', 204, 200, 4, 9996],
      [199, '2043-08-05', 173, 3, 170, 0],
    ],
  },
  {
    name: 'a tenure of one month',
    terms: { annual_rate: '11', tenure_months: 1, repayment_mode: 'full_emi', due_day: 5 },
    payouts: [['2027-01-05', 10000]],
    count: 1,
    total: 10092,
    rows: [[1, '2027-02-05', 10092, 92, 10000, 0]],
  },
];

test.each(WORKED)('$name', ({ terms, payouts, count, total, rows }) => {
  const schedule = rowsFor(
    termsWith(terms),
    payouts.map(([date, rupees]) => payout(date, rupees)),
  );
  const table = schedule.map((row) => [
    row.seq,
    row.due_date,
    ...[row.amount, row.interest, row.principal, row.closing_balance].map((paise) => paise / 100),
  ]);
  expect(rows.map(([seq]) => table[seq - 1])).toEqual(rows);
  expect([schedule.length, sumOf(schedule, (row) => row.amount)]).toEqual([count, total * 100]);
});
