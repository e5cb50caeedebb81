// Random lives of a loan, with every kind of fact, for the property tests.
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  amendLoan,
  CRORE,
  DAY_COUNTS,
  journalOf,
  newLoan,
  positionOn,
  prepayableOn,
  REPAYMENT_MODES,
  RuleError,
  scheduleFactsOf,
} from '../src';
import { rowsOf, termsWith } from './support';

const START = '2026-01-01';
const rate = fc.integer({ min: 0, max: 2400 }).map((hundredths) => String(hundredths / 100));
export const paise = fc.oneof(
  fc.integer({ min: 1, max: 500_00 }),
  fc.integer({ min: 1000_00, max: 50_00_000_00 }),
);

const anyTerms = fc
  .record({
    annual_rate: rate,
    tenure_months: fc.integer({ min: 1, max: 204 }),
    due_day: fc.integer({ min: 1, max: 31 }),
    repayment_mode: fc.constantFrom(...REPAYMENT_MODES),
    day_count: fc.constantFrom(...DAY_COUNTS),
    partial_amount: fc.integer({ min: 0, max: 20_000_00 }),
    studyMonths: fc.nat(24),
  })
  .map(({ studyMonths, ...terms }) =>
    termsWith({
      ...terms,
      sanctioned_amount: 10 * CRORE,
      moratorium_end: addMonths(START, Math.min(studyMonths, terms.tenure_months - 1)),
    }),
  );

export const IMPORTED_STEPS = [
  ...[
    'disbursement',
    'credit',
    'credit',
    'charge',
    'waiver',
    'prepayment',
    'prepayment',
    'debit',
    'bounce',
    'correction',
  ],
  ...['rate', 'rate', 'tenure', 'emi', 'study', 'rows', 'rows', 'balance', 'balance', 'close'],
];
export const ALL_STEPS = [
  ...IMPORTED_STEPS,
  'undated',
  'due day',
  'staff disbursement',
  'staff prepayment',
  'staff credit',
];

const anyStep = (kinds) =>
  fc.record({
    wait: fc.nat(70),
    backDated: fc.oneof(fc.constant(0), fc.nat(70)),
    does: fc.constantFrom(...kinds),
    amount: paise,
    rate,
    pick: fc.nat(30),
  });

export const anyLife = (kinds = ALL_STEPS) =>
  fc.record({
    terms: anyTerms,
    firstPayout: fc.integer({ min: 10_000_00, max: CRORE }),
    steps: fc.array(anyStep(kinds), { minLength: 6, maxLength: 18 }),
  });

/** Our rows as a lender would print them: with or without the interest that they defer. */
function printRows(facts, hidesDeferred) {
  return rowsOf({ ...facts, given_rows: null, balances: [], closing: null }).map((row) => {
    const { seq, due_date, amount, principal, closing_balance } = row;
    return {
      seq,
      due_date,
      amount,
      principal,
      closing_balance,
      interest: hidesDeferred ? amount - principal : row.interest,
    };
  });
}

function amendmentFor({ does, amount, rate, pick, backDated }, index, facts, today) {
  const date = addDays(today, -backDated);
  const source = does.startsWith('staff') ? 'staff' : 'import';
  const told = (event) => ({
    source,
    events: [{ reference: `E${index}`, date, amount, same_as: 'new', ...event }],
  });
  const change = (terms) => ({ source, changes: [{ effective_from: addDays(date, index), ...terms }] });
  const filed = (terms) => ({ source, terms: { ...facts.terms, ...facts.filed_terms, ...terms } });
  const { entries, live } = journalOf(facts.events);
  const one = (events) => events[pick % events.length] ?? { reference: 'none', amount };
  const naming = (kind, target) =>
    told({ kind, date: today, amount: target.amount, reverses: target.reference });

  switch (does.replace('staff ', '')) {
    case 'prepayment': {
      const share = Math.ceil((prepayableOn(scheduleFactsOf(facts), date) * Math.min(pick + 1, 28)) / 28);
      return told({
        kind: 'prepayment',
        amount: pick > 26 ? share : Math.min(amount, share),
        lowers: pick % 2 ? 'emi' : 'tenure',
      });
    }
    case 'debit':
      return told({
        kind: 'debit',
        date: today,
        amount: live.findLast(({ kind }) => kind === 'credit')?.amount ?? amount,
      });
    case 'bounce':
      return naming('debit', one(live.filter(({ kind }) => kind === 'credit' || kind === 'prepayment')));
    case 'correction':
      return naming('correction', one(entries.slice(1)));
    case 'rate':
      return change({ annual_rate: rate });
    case 'tenure':
      return change({ tenure_months: Math.max(facts.terms.tenure_months + pick - 10, 1) });
    case 'emi':
      return change({ annual_rate: rate, emi: Math.ceil(amount / 2000) * 100 });
    case 'study':
      return change({ moratorium_end: addMonths(START, pick), repayment_mode: REPAYMENT_MODES[pick % 3] });
    case 'undated':
      return filed({ annual_rate: rate });
    case 'due day':
      return filed({ due_day: pick + 1 });
    case 'rows':
      return { source, lenderRows: printRows(facts, pick % 2 === 0) };
    case 'close':
      return pick % 3 === 0 ? { source, closed: true, balance: { as_of: date } } : { source };
    case 'balance': {
      const { ledger } = positionOn(facts, date);
      const moved = (ours, bit) =>
        pick & bit ? Math.max(ours + (amount % 2 ? amount : -amount), 0) : undefined;
      const balance = {
        as_of: date,
        outstanding_principal: moved(ledger.outstandingPrincipal, 1),
        overdue_amount: moved(ledger.unpaidRows, 2),
        unpaid_charges: moved(ledger.charges, 4),
        advance: moved(ledger.advance, 8),
      };
      return { source, balance };
    }
    default:
      return told({ kind: does.replace('staff ', '') });
  }
}

/** The loan after an amendment, or null where the rules refuse it. */
export function attempt(facts, amendment, today) {
  try {
    return amendLoan(facts, amendment, today).facts;
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** Plays a life, and gives each step that the rules accepted. */
export function play({ terms, firstPayout, steps }) {
  let today = addDays(START, 10);
  const opening = {
    source: 'import',
    events: [{ kind: 'disbursement', reference: 'FIRST', date: today, amount: firstPayout }],
  };
  let facts = attempt(newLoan(terms), opening, today);
  const opened = facts;
  const played = [];
  for (const [index, step] of facts ? steps.entries() : []) {
    today = addDays(today, step.wait);
    const amendment = amendmentFor(step, index, facts, today);
    const after = attempt(facts, amendment, today);
    if (after) played.push({ before: facts, facts: after, amendment, step, today });
    facts = after ?? facts;
  }
  return { opened, played };
}
