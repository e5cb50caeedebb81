// An old loan has hundreds of facts, and nearly all are plain payments and rates. Read as one JSON object each, they
// cost PostgreSQL twice the time and the server four times the bytes. So each list comes as columns, and only the
// unusual facts come whole. Dates come as counts of days, since JSON.parse is slowest on short text.
import {
  DAY_MS,
  utcDay,
  type Day,
  type EventKind,
  type LoanEvent,
  type LoanFacts,
  type Paise,
  type TermChange,
} from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { readGiven, type StoredSchedule } from './stored-rows';
import { loans } from './tables';

const EPOCH = sql`date '1970-01-01'`;
const knownDays = new Map<number, Day>();

function dayAfterEpoch(count: number): Day {
  let day = knownDays.get(count);
  if (!day) knownDays.set(count, (day = utcDay(count * DAY_MS)));
  return day;
}

interface EventColumns {
  references: string[] | null;
  /** Null for a credit. */
  kinds: (EventKind | null)[];
  dates: number[];
  amounts: Paise[];
  /** Release 0.1's events come first. */
  legacy_count: number;
  unusual: (LoanEvent & { position: number })[] | null;
}

function readEvents({ references, kinds, dates, amounts, legacy_count, unusual }: EventColumns): LoanEvent[] {
  const events = (references ?? []).map((reference, entry): LoanEvent => {
    return {
      entry,
      reference,
      kind: kinds[entry] ?? 'credit',
      date: dayAfterEpoch(dates[entry] as number),
      amount: amounts[entry] as Paise,
      reverses: null,
      lowers: null,
      source: 'import',
      cancels: null,
      counts_from: null,
      legacy: entry < legacy_count,
    };
  });
  for (const { position, ...event } of unusual ?? []) events[position] = event;
  return events;
}

const EVENTS = sql`(
  select json_build_object(
    'references', json_agg(reference), 'kinds', json_agg(nullif(kind, 'credit')),
    'dates', array_agg(date - ${EPOCH}), 'amounts', array_agg(amount), 'legacy_count', count(*) filter (where legacy),
    'unusual', json_agg(event) filter (where source <> 'import' or entry <> position
      or num_nonnulls(reverses, lowers, cancels, counts_from) > 0))
  from (
    select position, coalesce(replaces, position) as entry, reference, kind, date, amount, reverses, lowers, source,
      cancels, counts_from, legacy
    from account_events where loan_id = ${loans.id} order by position
  ) event)`;

interface ChangeColumns {
  dates: (number | null)[] | null;
  rates: (string | null)[];
  unusual: (Partial<TermChange> & { position: number })[] | null;
}

function readChanges({ dates, rates, unusual }: ChangeColumns): TermChange[] {
  const changes = (dates ?? []).map((date, position): TermChange => ({
    effective_from: date === null ? null : dayAfterEpoch(date),
    annual_rate: rates[position] ?? undefined,
  }));
  for (const { position, ...change } of unusual ?? [])
    changes[position] = { effective_from: null, ...change };
  return changes;
}

const CHANGES = sql`(
  select json_build_object('dates', array_agg(effective_from - ${EPOCH}), 'rates', json_agg(annual_rate),
    'unusual', json_strip_nulls(json_agg(change) filter (where num_nonnulls(noticed_on, tenure_months, repayment_mode,
      due_day, moratorium_end, partial_amount, day_count, first_due_date, emi, held_due_date) > 0)))
  from (
    select position, effective_from, noticed_on, annual_rate, tenure_months, repayment_mode, due_day, moratorium_end,
      partial_amount, day_count, first_due_date, emi, held_due_date
    from loan_changes where loan_id = ${loans.id} order by position
  ) change)`;

const LATEST_SCHEDULE = sql`given_schedules where loan_id = ${loans.id} order by position desc limit 1`;

/** The facts that are kept in tables of their own. */
export type AppendedFacts = Pick<LoanFacts, 'events' | 'changes' | 'given_rows'>;

function readAppended(text: string): AppendedFacts {
  const [events, changes, given]: [EventColumns, ChangeColumns, StoredSchedule | null] = JSON.parse(text);
  return {
    events: readEvents(events),
    changes: readChanges(changes),
    given_rows: given && readGiven(given),
  };
}

/** They stay text until they are wanted: holding a whole batch's as objects costs an import a fifth of its time. */
export const appendedFacts = sql`json_build_array(${EVENTS}, ${CHANGES}, (
  select to_json(latest) from (select rows, legacy from ${LATEST_SCHEDULE}) latest))::text`.mapWith(
  (text: string) => () => readAppended(text),
);

export const latestSchedulePosition = sql<number | null>`(select position from ${LATEST_SCHEDULE})`;
