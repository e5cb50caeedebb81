import type { Day } from '../../money/days';
import { asPaise, type Paise } from '../../money/money';
import { inCountingOrder, type Movement } from '../schedule/schedule-facts';
import { PRINT_TOLERANCE } from './printed-rows';

/** What a row's jump in the balance is taken to be. */
export interface Explanation {
  movements: Movement[];
  /** What they leave over: capitalised interest, or rounding. Below zero, a fall that nothing accounts for. */
  rest: Paise;
  /** How far `rest` is from both nothing and the interest deferred so far. Infinity where it cannot be right. */
  doubt: number;
}

/**
 * The movements that best account for a row's jump. `candidates` are in date order, and a row shows a run of them
 * from one end or the other, or in the order that they count, which differs where staff back-dated one. One dated
 * after the row counts only if it fits exactly.
 */
export function explainJump(
  jump: Paise,
  candidates: readonly Movement[],
  deferred: Paise,
  due: Day,
): Explanation {
  const doubtOf = (rest: number) =>
    rest < -PRINT_TOLERANCE ? Infinity : Math.min(Math.abs(rest), Math.abs(rest - deferred));
  let best = { run: candidates, count: 0, rest: jump, doubt: doubtOf(jump) };
  const datedByThen = candidates.filter((movement) => movement.date <= due);
  for (const run of [candidates, datedByThen.reverse(), [...candidates].sort(inCountingOrder)]) {
    let rest = jump;
    run.forEach((movement, index) => {
      rest -= movement.amount;
      const doubt = doubtOf(rest);
      const isAllowed = movement.date <= due || doubt <= PRINT_TOLERANCE;
      if (isAllowed && doubt < best.doubt) best = { run, count: index + 1, rest: asPaise(rest), doubt };
    });
  }
  return { movements: best.run.slice(0, best.count), rest: best.rest, doubt: best.doubt };
}
