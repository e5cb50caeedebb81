import type { Day } from '../money/days';
import { asPaise, type Paise } from '../money/money';
import { termsOn, type TermSpan } from './facts/changes';
import type { LoanEvent } from './facts/events';
import { adjustmentsOf, type LoanFacts } from './facts/facts';
import { journalOf, type Journal } from './facts/journal';
import type { Ledger } from './payments/ledger';
import { replay } from './payments/replay';
import { foldSchedule, planOf, type LoanSchedule, type Plan } from './schedule/schedule';
import { scheduleFactsOf } from './schedule/schedule-facts';

/** A schedule, with the steps that led to it from a loan's facts. */
export interface Folded<Event extends LoanEvent = LoanEvent> {
  journal: Journal<Event>;
  plan: Plan;
  schedule: LoanSchedule;
}

export function foldFacts<Event extends LoanEvent>(facts: LoanFacts<Event>, accrualDay?: Day): Folded<Event> {
  const journal = journalOf(facts.events);
  const plan = planOf(scheduleFactsOf(facts, journal));
  return { journal, plan, schedule: foldSchedule(plan, { closing: plan.facts.closing, accrualDay }) };
}

/** A loan at the end of a day. The dashboard, the schedule and the statement all read this. */
export interface LoanPosition<Event extends LoanEvent = LoanEvent> extends Folded<Event> {
  facts: LoanFacts<Event>;
  today: Day;
  /** Those in force today. */
  terms: TermSpan;
  ledger: Ledger;
}

/** The one function from a loan's facts to its figures. No job has to have run for them to be true. */
export function positionOn<Event extends LoanEvent>(
  facts: LoanFacts<Event>,
  today: Day,
): LoanPosition<Event> {
  const { journal, plan, schedule } = foldFacts(facts, today);
  const ledger = replay(schedule, journal.live, adjustmentsOf(facts), today);
  return { facts, today, journal, plan, terms: termsOn(plan.timeline, today), schedule, ledger };
}

export const scheduleOf = (facts: LoanFacts): LoanSchedule => foldFacts(facts).schedule;

/** All that would be owed if the whole balance were prepaid today. */
export function payoffOf({ facts, plan, schedule, ledger, today }: LoanPosition): Paise {
  if (facts.closing) return 0;
  const interestIfClosed = () => {
    const last = foldSchedule(plan, { closing: { on: today, legacy: false } }).rows.at(-1);
    return last?.kind === 'closing' ? last.interest : 0;
  };
  return asPaise(Math.max(ledger.totalOwed + (schedule.accrued ?? interestIfClosed()), 0));
}
