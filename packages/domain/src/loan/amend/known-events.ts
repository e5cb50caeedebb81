// Told events that are certainly money which the loan has already.
import { referenceKey, type LoanEvent } from '../facts/events';
import { checkTold, note, refuseTaken, type Admission, type Candidate } from './admission';
import { NOT_THE_SAME, refuseEvent } from './amendment';
import { amountAndDay, describeKnown, identityOf, isExactRepeat, isNear, kindOfMoney } from './same-money';

/** The file outranks a staff entry: it takes the entry over, with its own reference, date and amount. */
function settleAs(admission: Admission, candidate: Candidate, twin: LoanEvent): true {
  const { told, index, event } = candidate;
  // Release 0.1 took a known reference and amount as a repeat on any date, and its rows rest on that.
  const isLegacyRepeat = twin.legacy && twin.amount === told.amount && identityOf(twin) === identityOf(told);
  if (admission.source === 'staff' || twin.source === 'import' || isLegacyRepeat) {
    admission.outcomes[index] = { result: 'repeat', entry: twin.entry };
    return true;
  }
  checkTold(told, index, admission.today);
  const { entry, cancels } = twin;
  Object.assign(event, {
    entry,
    cancels,
    reverses: event.reverses ?? twin.reverses,
    lowers: event.lowers && (told.lowers ?? twin.lowers ?? event.lowers),
  });
  admission.entries[admission.entries.indexOf(twin)] = event;
  admission.known.set(
    identityOf(twin),
    admission.known.get(identityOf(twin))?.filter((each) => each !== twin) ?? [],
  );
  admission.known.set(identityOf(event), [...(admission.known.get(identityOf(event)) ?? []), event]);
  admission.takeovers.push(candidate);
  admission.outcomes[index] = { result: 'took_over', entry };
  if (!isExactRepeat(twin, told))
    note(admission, candidate, `${describeKnown(twin)} now reads ${amountAndDay(told)}, as in the file`);
  const cancelledBy = admission.before.cancelledBy.get(twin);
  if (cancelledBy?.source === 'staff')
    note(admission, candidate, `It stays cancelled by ${describeKnown(cancelledBy)}`);
  return true;
}

export function repeatsExactly(admission: Admission, candidate: Candidate): boolean {
  const { told, index } = candidate;
  const twin = admission.known.get(identityOf(told))?.find((each) => isExactRepeat(each, told));
  if (twin?.reverses && told.reverses && referenceKey(twin.reverses) !== referenceKey(told.reverses)) {
    if (twin.source === 'import' || admission.source === 'staff') refuseTaken(index, twin);
  }
  return twin !== undefined && settleAs(admission, candidate, twin);
}

/** Whether it is a staff entry's reference come back in the file, or says itself which money it is. */
export function namesKnown(admission: Admission, candidate: Candidate): boolean {
  const { told, index } = candidate;
  // An entry that was put right as a mistake is no longer the money that its reference stands for.
  const isVoid = (each: LoanEvent) => (admission.before.cancelledBy.get(each)?.kind ?? 'debit') !== 'debit';
  const isOurs = (each: LoanEvent) =>
    each.source === 'staff' && !isVoid(each) && (told.kind === 'disbursement' || isNear(each, told));
  const ours =
    admission.source === 'import' ? admission.known.get(identityOf(told))?.find(isOurs) : undefined;
  if (ours) return settleAs(admission, candidate, ours);

  if (!told.same_as || told.same_as.toLowerCase() === NOT_THE_SAME) return false;
  const key = referenceKey(told.same_as);
  const isOtherSides = (each: LoanEvent) =>
    each.source !== admission.source && kindOfMoney(each) === kindOfMoney(told);
  const named = admission.entries.filter(
    (each) =>
      referenceKey(each.reference) === key &&
      (each.kind === told.kind || isOtherSides(each)) &&
      !isVoid(each),
  );
  const twin = named.find((each) => isNear(each, told)) ?? named.at(-1);
  // It may name another row of the same file, which is looked for once those are in.
  if (!twin && referenceKey(told.same_as) === referenceKey(told.reference)) return false;
  if (!twin)
    refuseEvent(
      index,
      'same_as',
      'bad_same_as',
      `This loan has no event of this kind with reference ${told.same_as}`,
    );
  return settleAs(admission, candidate, twin);
}
