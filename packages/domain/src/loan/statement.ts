import { addDays, compareDays, laterDay, type Day } from '../money/days';
import { asPaise, type Paise } from '../money/money';
import { EVENT_NAMES, type EventKind, type LoanEvent } from './facts/events';
import { adjustmentsOf, type LoanFacts } from './facts/facts';
import { meaningIn, type Journal } from './facts/journal';
import { replay } from './payments/replay';
import { positionOn, type LoanPosition } from './position';
import { isMonthly, type ScheduleRow } from './schedule/rows';
import type { StatementPeriod } from './statement-period';

/** An `adjustment` brings us to the lender's balance. A `settlement` is what was left when the loan closed. */
export type StatementLineKind = EventKind | 'interest' | 'adjustment' | 'settlement';

export interface StatementLine {
  date: Day;
  kind: StatementLineKind;
  description: string;
  reference: string | null;
  narration: string;
  /** Above zero where it raises what is owed, and below zero where it lowers it. */
  change: Paise;
  balance: Paise;
}

export interface Statement extends StatementPeriod {
  opening: Paise;
  closing: Paise;
  lines: StatementLine[];
  /** The sum of the changes of each kind, so closing = opening + all of these. */
  totals: Record<StatementLineKind, Paise>;
  interestPaid: Paise;
  principalPaid: Paise;
  /** These three are as of the period's last day. */
  annualRate: string;
  emi: Paise | null;
  instalmentsLeft: number;
}

type Entry = Omit<StatementLine, 'balance'>;
type NarratedEvent = LoanEvent & { narration?: string };

const ownLine = (date: Day, kind: StatementLineKind, description: string, change: Paise): Entry => ({
  date,
  kind,
  description,
  change,
  reference: null,
  narration: '',
});

function interestLines(rows: readonly ScheduleRow[]): Entry[] {
  let deferred = 0;
  return rows.flatMap((row) => {
    const name = row.kind === 'closing' ? 'Interest up to closing' : `Interest, instalment ${row.seq}`;
    // A lender's rows may capitalise more than any row deferred.
    const ranUp = Math.max(deferred + (row.capitalised_on === row.due_date ? row.deferred : 0), 0);
    const added = asPaise(Math.max(row.capitalised - ranUp, 0));
    deferred += row.deferred + added - row.capitalised;
    return [
      ownLine(row.capitalised_on ?? row.due_date, 'interest', 'Interest added to the principal', added),
      ownLine(
        row.due_date,
        'interest',
        name,
        asPaise(row.amount - row.principal + row.deferred + row.rounding),
      ),
    ];
  });
}

/** Whether an event that cancels nothing raises or lowers what is owed. */
const SIGNS: Record<EventKind, 1 | 0 | -1> = {
  disbursement: 1,
  charge: 1,
  debit: 1,
  credit: -1,
  prepayment: -1,
  waiver: -1,
  correction: 0,
};

function changeBy(event: LoanEvent, journal: Journal): Paise {
  const target = journal.targets.get(event);
  if (target) return asPaise(-changeBy(target, journal));
  if (event.reverses) return 0;
  return asPaise(SIGNS[event.kind] * event.amount);
}

/** A closed loan owes nothing. A later entry is settled on its own day, so that no earlier statement changes. */
function settlements(lines: readonly Entry[], closedOn: Day): Entry[] {
  const leftOn = new Map<Day, Paise>();
  for (const line of lines) {
    const day = laterDay(closedOn, line.date);
    leftOn.set(day, asPaise((leftOn.get(day) ?? 0) + line.change));
  }
  return [...leftOn].map(([day, left]) => {
    const description = day === closedOn ? 'Settled when the loan closed' : 'Settled, as the loan is closed';
    return ownLine(day, 'settlement', description, asPaise(-left));
  });
}

function entriesOf({ facts, journal, schedule, ledger }: LoanPosition<NarratedEvent>): Entry[] {
  const posted = journal.entries.map((event): Entry => {
    const { date, kind, reference, narration = '' } = event;
    const description = EVENT_NAMES[meaningIn(journal, event)];
    return { date, kind, reference, narration, description, change: changeBy(event, journal) };
  });
  const adjusted = ledger.adjusted.map(({ date, amount }) =>
    ownLine(date, 'adjustment', "Adjusted to the lender's balance", amount),
  );
  const byDate = (a: Entry, b: Entry) => compareDays(a.date, b.date);
  const lines = [...interestLines(schedule.rows), ...posted, ...adjusted].sort(byDate);
  if (facts.closing) lines.push(...settlements(lines, facts.closing.on));
  return lines.filter((line) => line.change !== 0).sort(byDate);
}

export function buildStatement(
  facts: LoanFacts<NarratedEvent>,
  { period_from, period_to }: StatementPeriod,
): Statement {
  const position = positionOn(facts, period_to);
  const { schedule, journal, ledger, terms } = position;
  const totals: Statement['totals'] = {
    ...{ disbursement: 0, interest: 0, charge: 0, debit: 0, credit: 0, prepayment: 0, waiver: 0 },
    ...{ correction: 0, adjustment: 0, settlement: 0 },
  };
  const lines: StatementLine[] = [];
  let opening = 0;
  let balance = 0;
  for (const line of entriesOf(position)) {
    if (line.date > period_to) break;
    balance += line.change;
    if (line.date < period_from) {
      opening = balance;
    } else {
      totals[line.kind] += line.change;
      lines.push({ ...line, balance: asPaise(balance) });
    }
  }

  const before = replay(schedule, journal.live, adjustmentsOf(facts), addDays(period_from, -1));
  const toCome = schedule.rows.filter((row) => row.due_date > period_to && isMonthly(row) && row.amount > 0);
  return {
    period_from,
    period_to,
    opening: asPaise(opening),
    closing: asPaise(balance),
    lines,
    totals,
    interestPaid: asPaise(Math.max(ledger.interestPaid - before.interestPaid, 0)),
    principalPaid: asPaise(Math.max(ledger.principalPaid - before.principalPaid, 0)),
    annualRate: terms.annual_rate,
    emi: toCome[0]?.emi ?? null,
    instalmentsLeft: toCome.length,
  };
}
