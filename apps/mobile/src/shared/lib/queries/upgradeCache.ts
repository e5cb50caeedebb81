// Brings what release 0.1.0 saved up to today's shapes, so that it opens offline until it can be fetched again.
// The types here are today's, and hold only for the fields that 0.1.0 also had. The result is checked.
import { asPaise, inStudyPeriod, meaningOf, referenceKey, sumOf, type Paise } from '@edloan/domain';
import type {
  AccountEvent,
  Instalment,
  Loan,
  Page,
  Schedule,
  Tranche,
  TrancheDetail,
} from '@edloan/domain/contract';

import type { SavedKind, SavedQuery } from './savedShapes';

interface Pages<Item> {
  pages: Page<Item>[];
}

const eachItem = <Item>(list: Pages<Item>, upgrade: (item: Item) => Item): Pages<Item> => ({
  ...list,
  pages: list.pages.map((page) => ({ ...page, items: page.items.map(upgrade) })),
});

/** 0.1.0 saved no EMI. It is read off the middle row to come, as the first and the last can differ from it. */
function emiOf(loan: Loan, { items, prepayments }: Schedule): Paise | null {
  const coming = items.filter(({ seq, due_date }) => due_date >= loan.as_of && !prepayments.includes(seq));
  const full = coming.filter(({ due_date }) => !inStudyPeriod(loan, due_date));
  return full[Math.floor((full.length - 1) / 2)]?.amount ?? null;
}

function upgradeLoan(loan: Loan, schedule: Schedule | undefined): Loan {
  const rows = schedule?.items ?? [];
  const last = rows.at(-1);
  const studying = inStudyPeriod(loan, loan.next_due?.due_date ?? loan.as_of);
  return {
    ...loan,
    day_count: 'monthly',
    first_due_date: null,
    draw_until: null,
    draw_hold: null,
    emi: schedule && !studying ? emiOf(loan, schedule) : null,
    last_instalment: last ? { due_date: last.due_date, amount: last.amount } : null,
    instalments_left: rows.filter(({ left_to_pay }) => left_to_pay > 0).length,
    payments_counted_to: null,
    lender_difference: null,
    open_requests: loan.open_requests.map((request) => ({ ...request, number: null })),
    returned_requests: loan.returned_requests.map((request) => ({ ...request, number: null })),
  };
}

function upgradeSchedule(schedule: Schedule, loan: Loan): Schedule {
  const emi = emiOf(loan, schedule);
  const items = schedule.items.map((row, index): Instalment => {
    const opened = schedule.items[index - 1]?.due_date;
    const study = inStudyPeriod(loan, row.due_date);
    const payouts = schedule.disbursements.filter(
      ({ counts_from }) => (!opened || counts_from >= opened) && counts_from < row.due_date,
    );
    return {
      ...row,
      kind: schedule.prepayments.includes(row.seq) ? 'prepayment' : study ? 'study' : 'emi',
      disbursed: sumOf(payouts, ({ amount }) => amount),
      prepaid: 0,
      deferred: asPaise(Math.max(0, row.interest + row.principal - row.amount)),
      adjusted: 0,
      emi: study ? null : emi,
      annual_rate: loan.annual_rate,
      estimated: false,
    };
  });
  return { ...schedule, items };
}

function upgradeEvents(list: Pages<AccountEvent>): Pages<AccountEvent> {
  const newestFirst = list.pages.flatMap((page) => page.items);
  const meaning = ({ kind, reverses }: AccountEvent) => meaningOf(kind, reverses !== null);
  return eachItem(list, (event) => {
    const undoing = newestFirst.find(
      (other) =>
        other !== event && other.reverses && referenceKey(other.reverses) === referenceKey(event.reference),
    );
    return {
      ...event,
      entry: newestFirst.length - newestFirst.indexOf(event),
      meaning: meaning(event),
      lowers: null,
      cancelled_by: undoing ? { meaning: meaning(undoing), date: undoing.date } : null,
      source: null,
      posted_by: null,
    };
  });
}

const upgradeTranche = (tranche: Tranche): Tranche => ({
  ...tranche,
  number: null,
  payee_bank_code: null,
  payee_reference: null,
  payout_cancelled_on: null,
  disbursed_amount: tranche.status === 'disbursed' ? tranche.amount : null,
});

const upgradeDetail = (tranche: TrancheDetail): TrancheDetail => ({
  ...upgradeTranche(tranche),
  attachments: tranche.attachments,
  events: tranche.events.map((event) => ({ ...event, kind: 'move', actor_name: null, sent: null })),
  proofs: [],
});

/** The data of `query` in today's shape. `all` is everything saved. It throws on data that 0.1.0 did not write. */
export function upgradedData({ queryKey: [, kind, id], data }: SavedQuery, all: SavedQuery[]): unknown {
  const saved = (wanted: SavedKind, wantedId?: string) =>
    all.find(({ queryKey }) => queryKey[1] === wanted && queryKey[2] === wantedId)?.data;

  switch (kind) {
    case 'loans':
      return (data as Loan[]).map((loan) => upgradeLoan(loan, saved('schedule', loan.id) as Schedule));
    case 'schedule':
      return upgradeSchedule(
        data as Schedule,
        (saved('loans') as Loan[]).find((loan) => loan.id === id) as Loan,
      );
    case 'account-events':
      return upgradeEvents(data as Pages<AccountEvent>);
    case 'tranches':
      return eachItem(data as Pages<Tranche>, upgradeTranche);
    case 'tranche':
      return upgradeDetail(data as TrancheDetail);
    default:
      return data;
  }
}
