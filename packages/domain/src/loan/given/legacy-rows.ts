import { asPaise, sumOf, type Paise } from '../../money/money';
import { termsOn, type Timeline } from '../facts/changes';
import type { GivenRow, LegacyState } from '../facts/facts';
import { plainRow, type ScheduleRow } from '../schedule/rows';
import type { ScheduleFacts } from '../schedule/schedule-facts';
import { prepaymentOfRow, inferEmis, printedDeferral } from './printed-rows';
import { reworkFrom, type Reading } from './reading';
import { estimateDeferral, shareUnprintedInterest } from './unprinted-interest';

/** The rows that release 0.1 fixed show the payouts that it knew of, and nothing recorded since. */
export function readLegacyRows(
  rows: readonly GivenRow[],
  legacy: LegacyState,
  facts: ScheduleFacts,
  timeline: Timeline,
): Reading {
  const last = rows.at(-1);
  const reading: Reading = {
    rows: [],
    isLenders: last?.closing_balance === 0 && last.emi === null,
    shownIn: new Map(),
    prepaymentRows: new Map(),
    surplus: [],
    reworkFrom: null,
    unexplainedFall: null,
  };
  const estimates = new Map<ScheduleRow, Paise>();
  const payouts = facts.movements.filter((movement) => movement.legacy);

  reading.rows = rows.map((stored, index) => {
    const terms = termsOn(timeline, stored.due_date);
    const isPrepaymentRow = legacy.prepayment_seqs.includes(stored.seq);
    // Release 0.1 overwrote the terms, so those stored cannot say whether an earlier row was a study row.
    const isStudyRow = stored.principal === 0 && stored.emi === null;
    const row = plainRow(
      stored,
      isPrepaymentRow ? 'prepayment' : isStudyRow ? 'study' : 'emi',
      terms.annual_rate,
    );
    if (isPrepaymentRow) reading.prepaymentRows.set(index, prepaymentOfRow(stored));

    const taken = payouts.filter(
      (payout) => payout.counts_from < row.due_date && !reading.shownIn.has(payout),
    );
    for (const payout of taken) reading.shownIn.set(payout, index);
    row.disbursed = sumOf(taken, (payout) => payout.amount);
    row.deferred = asPaise(
      printedDeferral(stored) + (stored.seq === legacy.unprinted?.seq ? legacy.unprinted.amount : 0),
    );
    row.capitalised = stored.capitalised ?? 0;
    row.capitalised_on = stored.capitalised_on ?? null;
    row.emi = stored.emi ?? null;
    estimates.set(row, estimateDeferral(stored, rows[index - 1], taken, timeline));
    return row;
  });
  shareUnprintedInterest(reading.rows, estimates);
  inferEmis(reading.rows);

  for (const movement of facts.movements) if (!movement.legacy) reworkFrom(reading, movement.counts_from);
  for (const movement of facts.cancelled_movements)
    if (movement.legacy) reworkFrom(reading, movement.counts_from);
  return reading;
}
