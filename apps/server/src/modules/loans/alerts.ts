import {
  buildSchedule,
  effectOf,
  EVENT_NAMES,
  formatDay,
  formatRupees,
  laterDay,
  meaningIn,
  termsOn,
  timelineOf,
  type Amended,
  type Day,
  type Effect,
  type Folded,
  type LoanFacts,
  type Paise,
  type TermChange,
} from '@edloan/domain';
import type { NewAlert } from '../alerts/raise';
import { loanName, partiesOf, type LoanParties } from './records';

interface Happened {
  before: LoanFacts;
  amended: Amended;
  folded: Folded;
  told: readonly { narration: string }[];
}

function activityAlert(loan: LoanParties, alert: Pick<NewAlert, 'title' | 'body' | 'news'>): NewAlert {
  return { to: partiesOf(loan), loan_id: loan.id, ref_id: loan.id, kind: 'activity', ...alert };
}

function eventAlerts(
  loan: LoanParties,
  { before, amended, folded, told }: Happened,
  newsFrom: Day | null,
): NewAlert[] {
  return amended.added.flatMap(({ event, told: place }) => {
    const staffEntry = before.events[event.entry];
    if (staffEntry?.amount === event.amount || (newsFrom && event.date < newsFrom)) return [];
    const meaning = meaningIn(folded.journal, event);
    const what = `${formatRupees(event.amount)} on ${formatDay(event.date)}, ${loanName(loan)}.`;
    const more = staffEntry
      ? `It was first entered as ${formatRupees(staffEntry.amount)}.`
      : told[place]?.narration;
    const news = {
      subject: 'A payment bounced',
      text: `A payment on your ${loanName(loan)} has bounced. Open the app to see what is due and how to pay.`,
    };
    return activityAlert(loan, {
      title: staffEntry ? `${EVENT_NAMES[meaning]}: amount corrected` : EVENT_NAMES[meaning],
      body: `${what} ${more ?? ''}`.trim(),
      news: meaning === 'bounce' ? news : undefined,
    });
  });
}

const TOLD_TERMS = {
  annual_rate: {
    title: 'New interest rate',
    say: (change: TermChange) => `the rate is ${change.annual_rate}% a year`,
  },
  tenure_months: {
    title: 'New tenure',
    say: (change: TermChange) => `the tenure is ${change.tenure_months} months`,
  },
  moratorium_end: {
    title: 'New end of study period',
    say: (change: TermChange) =>
      `the study period ends on ${change.moratorium_end && formatDay(change.moratorium_end)}`,
  },
};
const TOLD_NAMES = Object.keys(TOLD_TERMS) as (keyof typeof TOLD_TERMS)[];

function describeEffect({ rows, following, fullEmi, emi, end }: Effect): string[] {
  const fromTo = ({ amount, without }: { amount: Paise; without: Paise }) =>
    amount === without
      ? `stays ${formatRupees(amount)}`
      : `goes from ${formatRupees(without)} to ${formatRupees(amount)}`;
  const isStudyRow = rows.some((row) => row.due_date === following?.due_date && row.kind === 'study');
  return [
    following && isStudyRow && `Your monthly payment ${fromTo(following)}.`,
    emi &&
      (fullEmi
        ? `Your full EMI, from ${formatDay(emi.due_date)}, ${fromTo(emi)}.`
        : `Your EMI ${fromTo(emi)}.`),
    end.due_date &&
      `The last instalment ${end.due_date === end.without ? 'stays on' : 'is now on'} ${formatDay(end.due_date)}.`,
  ].flatMap((sentence) => sentence || []);
}

function changeAlerts(loan: LoanParties, { before, amended, folded }: Happened, today: Day): NewAlert[] {
  if (amended.addedChanges.length === 0 || before.closing) return [];
  const timeline = timelineOf(before.terms, before.changes);
  const { facts, timeline: after } = folded.plan;
  return amended.addedChanges.flatMap((change) => {
    const from = change.effective_from ?? today;
    const day = laterDay(from, today);
    // A value that is no longer in force, or that she has been told of without its date, is no news.
    const names = TOLD_NAMES.filter(
      (name) => change[name] === termsOn(after, day)[name] && change[name] !== termsOn(timeline, day)[name],
    );
    const [first] = names;
    if (!first) return [];
    // The night's other facts are on both sides, or a prepayment would make a higher rate seem to lower the EMI.
    const changes = facts.changes.filter((other) => other !== change);
    const without = buildSchedule({ ...facts, changes, given_rows: before.given_rows });
    const effect = effectOf(without.rows, folded.schedule.rows, day);
    const since = change.noticed_on ? 'From your next instalment' : `From ${formatDay(from)}`;
    const what = `${since}, ${names.map((name) => TOLD_TERMS[name].say(change)).join(' and ')}, on ${loanName(loan)}.`;
    const { title } = TOLD_TERMS[first];
    const text = `The terms of your ${loanName(loan)} have changed. Open the app to see what this does to your instalments.`;
    return activityAlert(loan, {
      title,
      body: [what, ...describeEffect(effect)].join(' '),
      news: { subject: title, text },
    });
  });
}

/** What the parties are told of an amendment. With `newsFrom`, what is dated before it is history. */
export function alertsFor(
  loan: LoanParties,
  happened: Happened,
  today: Day,
  newsFrom: Day | null,
): NewAlert[] {
  const isOpening = newsFrom !== null && happened.amended.added.some(({ event }) => event.date < newsFrom);
  return [
    ...eventAlerts(loan, happened, newsFrom),
    ...(isOpening ? [] : changeAlerts(loan, happened, today)),
  ];
}
