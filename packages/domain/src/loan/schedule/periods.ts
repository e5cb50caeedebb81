import type { Paise } from '../../money/money';
import { dayInMonth, monthOf, type Day, type Month } from '../../money/days';
import { startsAfter, startsBefore, termsOn, type TermSpan, type Timeline } from '../facts/changes';
import type { Period } from './interest';
import type { Movement } from './schedule-facts';

export function monthDueAfter(day: Day, dueDay: number): Month {
  const month = monthOf(day);
  return dayInMonth(month, dueDay) > day ? month : month + 1;
}

/** A period's dates. */
export interface PeriodDates {
  start: Day;
  due: Day;
  month: Month;
  isBroken: boolean;
}

/** The date that a change of due day has kept for the coming row, if that row is the one after `day`. */
function heldDate(timeline: Timeline, day: Day, latestMonth: Month): Day | undefined {
  const held = timeline.findLast((span) => span.change?.held_due_date && !startsAfter(span, day))?.change
    ?.held_due_date;
  return held !== undefined && held > day && monthOf(held) <= latestMonth ? held : undefined;
}

/** `printedDue` is the date of the lender's own first row, where all of its rows are being reworked. */
export function firstPeriod(payout: Movement, timeline: Timeline, printedDue?: Day): PeriodDates {
  const { date, counts_from } = payout;
  const { due_day, first_due_date } = termsOn(timeline, counts_from);
  const due =
    [printedDue, heldDate(timeline, counts_from, Infinity), first_due_date].find(
      (day) => day && day > counts_from,
    ) ?? dayInMonth(monthDueAfter(counts_from, due_day), due_day);
  const month = monthOf(due);
  const monthBefore = dayInMonth(month - 1, due_day);
  // A back-dated payout pays its own days, on a period of the usual length.
  const start = counts_from > date ? monthBefore : date;
  return { start, due, month, isBroken: start !== monthBefore };
}

/** The period that starts on a due date and ends in `month`. `dueDay` is the one in force at its start. */
export function periodFrom(start: Day, month: Month, dueDay: number, timeline: Timeline): PeriodDates {
  const due = heldDate(timeline, start, month) ?? dayInMonth(month, dueDay);
  return { start, due, month, isBroken: false };
}

/** Walks a timeline forwards, a period at a time. */
export class TermsCursor {
  private index = 1;
  private next: TermSpan | undefined;
  terms: TermSpan;

  constructor(private readonly timeline: Timeline) {
    [this.terms, this.next] = timeline;
  }

  /** Moves on to the terms in force on the day before `due`, and gives the lender's EMI if one came on the way. */
  advance(due: Day): Paise | null {
    let lenderEmi = null;
    while (this.next && startsBefore(this.next, due)) {
      this.terms = this.next;
      this.next = this.timeline.at(++this.index);
      lenderEmi = this.terms.change?.emi ?? lenderEmi;
    }
    return lenderEmi;
  }
}

/** Gives a loan's periods in turn. */
export class Periods {
  private readonly cursor: TermsCursor;
  private readonly dueDayMoves: boolean;
  private last: Period | null = null;

  constructor(
    private readonly timeline: Timeline,
    private readonly first: PeriodDates,
    dueBefore: Day | undefined,
  ) {
    this.cursor = new TermsCursor(timeline);
    if (dueBefore) this.cursor.advance(dueBefore);
    this.dueDayMoves = timeline.some(({ change }) => change?.due_day ?? change?.held_due_date);
  }

  next(): Period {
    const { last, cursor } = this;
    const month = last ? last.month + 1 : this.first.month;
    const due = last ? this.dueIn(month, last.due) : this.first.due;
    const lenderEmi = cursor.advance(due);
    const { terms } = cursor;
    return (this.last = {
      start: last ? last.due : this.first.start,
      due,
      month,
      isBroken: !last && this.first.isBroken,
      terms,
      keepsTerms: terms === last?.terms,
      lenderEmi,
    });
  }

  private dueIn(month: Month, start: Day): Day {
    const { timeline, cursor } = this;
    return this.dueDayMoves
      ? periodFrom(start, month, termsOn(timeline, start).due_day, timeline).due
      : dayInMonth(month, cursor.terms.due_day);
  }
}
