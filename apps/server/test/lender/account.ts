import { billsOf, type Bill, type Contract, type Posting, type Reset } from './billing';
import { booksOn } from './books';

export interface Entry extends Omit<Posting, 'kind'> {
  kind: Posting['kind'] | 'debit' | 'correction';
  reference: string;
  reverses?: string;
  /** Staff key it into the product on the day, before the night's file brings it. */
  atCounter?: boolean;
}

export interface Habits {
  /** Sends its own schedule whenever that changes. */
  sendsRows?: boolean;
  /** Collects every month under this one number. */
  mandate?: string;
}

/** One loan in the stand-in lender's system. Its methods take rupees and percent, and act on `today`. */
export class Account {
  today = '';
  closed = false;
  /** Whether the monthly debit is presented. */
  collecting = true;
  readonly entries: Entry[] = [];
  readonly resets: Reset[] = [];
  private readonly undone = new Set<Entry>();
  private worked: Bill[] | null = null;

  constructor(
    readonly number: string,
    readonly contract: Contract & Habits,
  ) {}

  private get postings() {
    const stands = (entry: Entry) => !this.undone.has(entry) && !['debit', 'correction'].includes(entry.kind);
    return this.entries.filter(stands) as Posting[];
  }

  get bills() {
    const resets = this.resets.toSorted((a, b) => a.from.localeCompare(b.from));
    return (this.worked ??= billsOf(this.contract, resets, this.postings));
  }

  books(day = this.today) {
    const books = booksOn(day, this.bills, this.postings);
    const nothing = {
      principal: 0,
      charges: 0,
      advance: 0,
      deferred: 0,
      unpaid: 0,
      overdue: 0,
      nextDue: null,
    };
    return this.closed ? { ...books, ...nothing } : books;
  }

  post(kind: Entry['kind'], rupees: number, more: Partial<Entry> = {}) {
    const reference = `${this.number}-${this.entries.length + 1}`;
    this.entries.push({ kind, date: this.today, amount: Math.round(rupees * 100), reference, ...more });
    if (kind !== 'credit') this.worked = null;
    return this;
  }

  reset({ rate, months, emi, from = this.today }: Partial<Reset>) {
    this.resets.push({ from, rate: rate && Math.round(rate * 100), months, emi: emi && emi * 100 });
    this.worked = null;
    return this;
  }

  private undo(kind: Entry['kind'], as: 'debit' | 'correction', namesIt = true) {
    const entry = this.entries.findLast((each) => each.kind === kind && !this.undone.has(each))!;
    this.undone.add(entry);
    return this.post(as, entry.amount / 100, { reverses: namesIt ? entry.reference : undefined });
  }

  /** The latest payment comes back, with a fee. */
  bounce({ namesIt = true } = {}) {
    return this.undo('credit', 'debit', namesIt).post('charge', 590);
  }

  /** The latest entry of this kind was a mistake. */
  correct(kind: Posting['kind']) {
    return this.undo(kind, 'correction');
  }

  payArrears(more: Partial<Entry> = {}) {
    const { unpaid, charges } = this.books();
    return unpaid + charges > 0 ? this.post('credit', (unpaid + charges) / 100, more) : this;
  }

  close() {
    this.closed = true;
    return this;
  }

  /** The day's first business: the debit for a bill that falls due. */
  open(day: string) {
    this.today = day;
    if (this.closed || !this.collecting || !this.bills.some(({ due }) => due === day)) return;
    const { mandate } = this.contract;
    this.payArrears(mandate ? { reference: mandate } : {});
  }
}
