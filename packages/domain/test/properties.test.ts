import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  buildStatement,
  isMonthly,
  previewPrepayment,
  previewTranche,
  prepayableOn,
  rowsDueBy,
  scheduleFactsOf,
  sumOf,
} from '../src';
import { scheduleReply } from '../src/contract';
import { anyLife, attempt, IMPORTED_STEPS, play } from './lives';
import { balancesOn, instalmentsOn, rowsOf, SEEDED } from './support';

const RUNS = {
  seed: Number(process.env.PROPERTY_SEED ?? SEEDED.seed),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 120),
};

/** Calls `check` after every accepted step of any life. It may answer 'skipped', though not too often. */
function afterEveryStep(check, atLeast = 300) {
  let checked = 0;
  fc.assert(
    fc.property(anyLife(), (life) => {
      for (const step of play(life).played) if (check(step) !== 'skipped') checked++;
    }),
    RUNS,
  );
  expect(checked).toBeGreaterThan(atLeast);
}

// Text compares many times faster than objects do.
const figuresOf = (facts, today) =>
  JSON.stringify({ ...balancesOn(facts, today), rows: instalmentsOn(facts, today) }, null, 1);
const billed = (facts, today) => rowsDueBy(rowsOf(facts), today).filter((row) => row.amount > 0);

test('nothing is negative or fractional, and each row follows from the one before', () => {
  afterEveryStep(({ facts, today }) => {
    const rows = rowsOf(facts);
    const amounts = [...rows.map(({ adjusted, rounding, ...row }) => row), balancesOn(facts, today)].flatMap(
      Object.values,
    );
    expect(
      amounts.filter((value) => typeof value === 'number' && !(Number.isSafeInteger(value) && value >= 0)),
    ).toEqual([]);
    const broken = rows.filter((row, index) => {
      const before = rows[index - 1];
      const rises = row.disbursed + row.capitalised + row.adjusted + row.rounding;
      const balance = (before?.closing_balance ?? 0) + rises - row.prepaid - row.principal;
      return (
        row.closing_balance !== balance || row.seq !== index + 1 || (before && row.due_date < before.due_date)
      );
    });
    expect(broken).toEqual([]);
    expect(rows.at(-1)?.closing_balance ?? 0).toBe(0);
  });
});

test('imported facts give the same figures in any order of arrival', () => {
  let compared = 0;
  fc.assert(
    fc.property(
      anyLife(IMPORTED_STEPS),
      fc.array(fc.nat(), { minLength: 18, maxLength: 18 }),
      (life, ranks) => {
        const { opened, played } = play(life);
        const today = played.at(-1)?.today;
        // The lender's latest rows replace its earlier ones, and so does its latest word for one date.
        const keyOf = ({ lenderRows, closed, changes, balance }, index) =>
          lenderRows?.length
            ? 'rows'
            : closed
              ? 'closed'
              : changes
                ? `change ${changes[0].effective_from}`
                : (balance?.as_of ?? index);
        const nights = [
          ...new Map(played.map(({ amendment }, index) => [keyOf(amendment, index), amendment])).values(),
        ];

        /** What is refused for want of an earlier fact is sent again, as a lender would. */
        function load(order) {
          let [facts, waiting] = [opened, order];
          for (let count = Infinity; waiting.length < count;) {
            count = waiting.length;
            waiting = waiting.filter((night) => {
              const after = attempt(facts, night, today);
              facts = after ?? facts;
              return !after;
            });
          }
          return waiting.length === 0 ? facts : null;
        }
        const shuffled = nights
          .map((night, index) => [ranks[index], night])
          .sort(([a], [b]) => a - b)
          .map(([, night]) => night);
        const [inOrder, anyOrder] = [load(nights), load(shuffled)];
        // A balance that agreed with what had arrived by then is not kept, and the next night's takes its place.
        const balanceDays = (facts) =>
          facts.balances
            .map(({ as_of }) => as_of)
            .sort()
            .join();
        if (!today || !inOrder || !anyOrder || balanceDays(inOrder) !== balanceDays(anyOrder)) return;
        compared++;
        expect(figuresOf(anyOrder, today)).toBe(figuresOf(inOrder, today));
      },
    ),
    { ...RUNS, numRuns: RUNS.numRuns * 3 },
  );
  expect(compared).toBeGreaterThan(150);
});

test('an event and its cancellation change nothing', () => {
  const kinds = ['disbursement', 'prepayment', 'credit', 'charge', 'waiver'];
  afterEveryStep(({ facts, today, step }) => {
    // A lender's balance is compared with the loan as it stood, before a cancellation dated later.
    const date = facts.balances.length > 0 ? today : addDays(today, -step.backDated);
    const event = {
      kind: kinds[step.pick % 5],
      reference: 'OOPS',
      date,
      amount: step.amount + 7,
      same_as: 'new',
    };
    const source = step.wait % 2 ? 'staff' : 'import';
    const mistaken = attempt(facts, { source, events: [event] }, today);
    if (!mistaken) return 'skipped';
    const correction = { ...event, kind: 'correction', reference: 'UNDO', date: today, reverses: 'OOPS' };
    expect(figuresOf(attempt(mistaken, { source, events: [correction] }, today), today)).toBe(
      figuresOf(facts, today),
    );
  });
});

test('what staff enter, and a loans file without a date, raise no row that has fallen due', () => {
  afterEveryStep(({ before, facts, amendment, today }) => {
    if (amendment.source !== 'staff' && !amendment.terms) return 'skipped';
    const amountOn = new Map(billed(before, today).map((row) => [row.due_date, row.amount]));
    expect(
      billed(facts, today).filter((row) => isMonthly(row) && row.amount > (amountOn.get(row.due_date) ?? 0)),
    ).toEqual([]);
  }, 80);
});

test("the lender's printing of our own rows is read back as those rows", () => {
  afterEveryStep(({ facts, amendment }) => {
    if (!amendment.lenderRows || facts.balances.length > 0 || facts.closing) return 'skipped';
    expect(rowsOf(facts).map((row) => row.amount)).toEqual(amendment.lenderRows.map((row) => row.amount));
  }, 30);
});

test('the dashboard, the schedule, the statement and the payoff agree', () => {
  afterEveryStep(({ facts, today, step }) => {
    const cut = addDays(today, -step.pick);
    const earlier = buildStatement(facts, { period_from: '2020-01-01', period_to: addDays(cut, -1) });
    const latest = buildStatement(facts, { period_from: cut, period_to: today });
    const shown = balancesOn(facts, today);
    const fallen = rowsDueBy(instalmentsOn(facts, today), today).filter((row) => row.status !== 'settled');
    const unpaidInterest = sumOf(fallen, (row) => Math.max(row.amount - row.principal - row.paid_amount, 0));
    const owed =
      shown.outstanding_principal +
      shown.deferred_interest +
      unpaidInterest +
      shown.unpaid_charges -
      shown.advance;
    expect([latest.opening, latest.closing]).toEqual([earlier.closing, owed]);
    expect(latest.closing).toBe(latest.opening + sumOf(Object.values(latest.totals), (total) => total));
    expect(shown.overdue_amount).toBe(
      sumOf(fallen, (row) => (row.status === 'overdue' ? row.left_to_pay : 0)),
    );

    const payoff = {
      kind: 'credit',
      reference: 'PAYOFF',
      date: today,
      amount: shown.payoff_amount,
      same_as: 'new',
    };
    const paidOff = attempt(facts, { source: 'import', events: [payoff], closed: true }, today);
    // A lender's balance for the end of today would stand, whatever is paid today.
    if (!paidOff || facts.balances.some(({ as_of }) => as_of === today)) return;
    // An earlier payment may have closed it, and this one only met what was charged afterwards.
    if (paidOff.closing.on !== today) return;
    const { totals } = buildStatement(paidOff, { period_from: '2020-01-01', period_to: today });
    expect(totals.settlement).toBe(0);
  });
});

test('a preview, from the reply alone, is what then happens', () => {
  afterEveryStep(({ facts, today, step }) => {
    const date = addDays(today, 1 + step.wait);
    const replied = scheduleReply.shape.facts.parse(JSON.parse(JSON.stringify(scheduleFactsOf(facts))));
    const lowers = step.pick % 2 ? 'emi' : 'tenure';
    const isPayout = step.pick % 3 === 0;
    const amount = isPayout ? step.amount : Math.min(step.amount, prepayableOn(replied, date));
    const event = {
      kind: isPayout ? 'disbursement' : 'prepayment',
      reference: 'NEW',
      date,
      amount,
      lowers,
      same_as: 'new',
    };
    const after = attempt(facts, { source: 'staff', events: [event] }, date);
    if (!isPayout && amount > 0 && !facts.closing) expect(after).not.toBeNull();
    if (!after) return 'skipped';
    const { rows } = isPayout
      ? previewTranche(replied, amount, date)
      : previewPrepayment(replied, amount, date, lowers);
    expect(JSON.stringify(rows, null, 1)).toBe(JSON.stringify(rowsOf(after), null, 1));
  });
});
