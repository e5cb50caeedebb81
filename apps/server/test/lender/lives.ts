import type { Account, Habits } from './account';
import type { Contract } from './billing';

export interface Life {
  contract: Contract & Habits;
  /** What happens on each day, after that day's debit. */
  days: Record<string, (loan: Account) => unknown>;
}

const EMI = { rate: 1200, months: 120, dueDay: 5 };
const STUDY = { rate: 1125, months: 144, dueDay: 10, studyUntil: '2027-01-31' };
const PARTIAL = { ...STUDY, studyPayment: 3000_00 };
const lend = (rupees: number) => (loan: Account) => loan.post('disbursement', rupees);
const prepay = (rupees: number, lowers?: 'emi') => (loan: Account) =>
  loan.post('prepayment', rupees, { lowers });
const rate = (percent: number, from?: string) => (loan: Account) => loan.reset({ rate: percent, from });
const stopPaying = (loan: Account) => (loan.collecting = false);

/** Loans that the lender works out just as the published rules do. */
export const BY_THE_RULES: Record<string, Life> = {
  RESETS: {
    contract: { ...EMI, mandate: 'UMRN0001' },
    days: {
      '2025-06-05': lend(20_00_000),
      '2026-04-01': rate(12.5),
      '2026-10-20': rate(13, '2026-11-01'),
      '2027-01-05': rate(12.25),
      '2027-03-12': rate(11.9, '2027-03-01'),
    },
  },
  'BY-DAYS': {
    contract: { ...EMI, dueDay: 31, actualDays: true },
    days: {
      '2026-02-17': lend(14_50_000),
      '2026-11-15': rate(12.75),
      '2027-01-09': prepay(2_00_000),
      '2027-02-28': prepay(75_000, 'emi'),
    },
  },
  PREPAYS: {
    contract: EMI,
    days: {
      '2026-01-05': lend(20_00_000),
      '2026-10-18': prepay(5_00_000),
      '2026-12-05': prepay(1_00_000, 'emi'),
      '2027-01-10': prepay(50_000),
      '2027-01-20': rate(13),
      '2027-02-22': lend(3_00_000),
    },
  },
  TRANCHES: {
    contract: STUDY,
    days: {
      '2025-08-12': lend(9_00_000),
      '2026-01-08': lend(6_50_000),
      '2026-11-10': lend(7_25_000.5),
      '2026-12-01': rate(11.75),
      '2026-12-18': prepay(40_000),
      '2027-02-19': (loan) => loan.post('disbursement', 1_20_000, { atCounter: true }),
    },
  },
  DEFERS: {
    contract: PARTIAL,
    days: {
      '2025-08-12': lend(18_00_000),
      '2026-10-25': lend(4_00_000),
      '2027-01-01': rate(12),
      '2027-01-25': prepay(1_00_000),
    },
  },
  'DEFERS-BY-DAYS': {
    contract: { ...PARTIAL, actualDays: true, dueDay: 1, firstDue: '2026-11-01' },
    days: { '2026-09-14': lend(25_00_000), '2026-12-02': (loan) => loan.bounce(), '2027-02-15': rate(10.5) },
  },
  BOUNCES: {
    contract: { ...EMI, mandate: 'UMRN0007' },
    days: {
      '2026-05-05': lend(8_00_000),
      '2026-11-07': (loan) => loan.bounce(),
      '2026-11-09': (loan) => loan.post('credit', 11_478, { reference: 'UMRN0007' }),
      '2027-01-08': (loan) => loan.bounce({ namesIt: false }),
      '2027-02-08': (loan) => loan.bounce(),
      '2027-02-20': (loan) => loan.payArrears({ atCounter: true }),
    },
  },
  'FALLS-BEHIND': {
    contract: { ...EMI, dueDay: 15 },
    days: {
      '2026-03-02': lend(12_00_000),
      '2026-10-01': stopPaying,
      '2026-11-20': (loan) => loan.post('charge', 1180),
      '2026-12-03': (loan) => loan.post('credit', 20_000),
      '2027-01-21': (loan) => loan.post('waiver', 9000),
      '2027-02-01': (loan) => loan.reset({ months: 168 }),
      '2027-03-03': (loan) => loan.payArrears(),
    },
  },
  'PAYS-AHEAD': {
    contract: { ...EMI, dueDay: 28 },
    days: {
      '2026-06-28': lend(6_00_000),
      '2026-10-09': (loan) => loan.post('credit', 30_000.75),
      '2026-12-01': rate(13.5),
      '2026-12-28': (loan) => loan.post('charge', 236),
    },
  },
  MISTAKES: {
    contract: EMI,
    days: {
      '2026-04-05': lend(10_00_000),
      '2026-10-12': (loan) => loan.post('credit', 1_43_470),
      '2026-10-14': (loan) => loan.correct('credit'),
      '2026-10-22': lend(2_00_000),
      '2026-11-17': (loan) => loan.correct('disbursement'),
      '2026-12-11': prepay(3_00_000),
      '2027-01-13': (loan) => loan.correct('prepayment'),
      '2027-02-09': (loan) => loan.post('charge', 5900),
      '2027-02-11': (loan) => loan.correct('charge'),
      '2027-03-16': (loan) => loan.post('prepayment', 60_000, { date: '2027-02-26' }),
    },
  },
  'OWN-EMI': {
    contract: EMI,
    days: {
      '2026-02-05': lend(15_00_000),
      '2026-11-01': (loan) => loan.reset({ rate: 12.5, emi: 25_000 }),
      '2027-01-15': prepay(1_00_000),
      '2027-02-10': rate(12),
    },
  },
  'NEW-LOAN': {
    contract: { ...EMI, months: 60, dueDay: 30, firstDue: '2026-12-30' },
    days: { '2026-11-11': lend(4_00_000), '2027-01-04': lend(1_50_000) },
  },
  FORECLOSED: {
    contract: EMI,
    days: {
      '2025-09-05': lend(9_00_000),
      '2026-12-16': (loan) => loan.post('credit', 8_37_000),
      '2026-12-18': (loan) => loan.close(),
    },
  },
  'RUNS-ITS-TERM': {
    contract: { ...EMI, months: 12 },
    days: { '2026-02-05': lend(2_00_000), '2027-02-12': (loan) => loan.close() },
  },
};

const OWN_ROWS = { sendsRows: true, interestUnit: 1, emiRoundedUpTo: 10_00, actualDays: true };

/** Loans on which it rounds in its own way, and sends its rows. */
export const BY_ITS_ROWS: Record<string, Life> = {
  'ROWS-RESETS': {
    contract: { ...EMI, ...OWN_ROWS },
    days: {
      '2025-11-19': lend(22_00_000),
      '2026-11-01': rate(12.65),
      '2026-12-14': prepay(4_00_000),
      '2027-01-07': (loan) => loan.bounce(),
      '2027-02-10': rate(12.6, '2027-03-01'),
      '2027-03-20': prepay(1_00_000, 'emi'),
    },
  },
  'ROWS-STUDY': {
    contract: { ...PARTIAL, ...OWN_ROWS },
    days: {
      '2025-08-12': lend(15_00_000),
      '2026-10-28': lend(5_00_000),
      '2026-12-01': rate(11.5),
      '2027-02-24': lend(80_000),
    },
  },
  'ROWS-MISTAKE': {
    contract: { ...EMI, ...OWN_ROWS, yearDays: 360 },
    days: {
      '2026-03-05': lend(11_00_000),
      '2026-11-23': lend(1_00_000),
      '2026-12-09': (loan) => loan.correct('disbursement'),
      '2027-01-18': (loan) => loan.reset({ months: 96 }),
      '2027-02-01': rate(13),
    },
  },
};

/** Loans on which it rounds in its own way, and sends nothing but its balance. */
export const BY_ITS_BALANCE: Record<string, Life> = {
  'ROUNDS-UP': {
    contract: { ...EMI, emiRoundedUpTo: 500_00, mandate: 'UMRN0018' },
    days: {
      '2026-09-05': lend(20_00_000),
      '2026-12-08': (loan) => loan.bounce(),
      '2026-12-21': (loan) => loan.payArrears(),
      '2027-02-01': rate(12.5),
    },
  },
  'SHORT-YEAR': {
    contract: { ...EMI, dueDay: 20, actualDays: true, yearDays: 360, interestUnit: 1 },
    days: {
      '2026-09-25': lend(30_00_000),
      '2026-12-10': prepay(2_50_000),
      '2027-01-10': stopPaying,
      '2027-03-02': (loan) => loan.post('credit', 50_000),
    },
  },
  'SHORT-YEAR-STUDY': {
    contract: { ...PARTIAL, actualDays: true, yearDays: 360 },
    days: { '2026-06-10': lend(16_00_000), '2026-11-26': lend(3_00_000), '2027-03-01': rate(11) },
  },
};
