import type { Day, Paise, ScheduleMemory } from '@edloan/domain';

type StoredRow = [
  seq: number,
  due_date: Day,
  amount: Paise,
  interest: Paise,
  principal: Paise,
  closing_balance: Paise,
  emi: Paise | null,
  joined?: Paise,
  joined_on?: Day | null,
];

/** The format of `loans.schedule_memory`. A change to it needs a migration. */
export interface StoredMemory extends Omit<ScheduleMemory, 'rows'> {
  rows: StoredRow[];
}

export function storeMemory(memory: ScheduleMemory): StoredMemory {
  const rows = memory.rows.map((row): StoredRow => {
    const figures = [
      row.seq,
      row.due_date,
      row.amount,
      row.interest,
      row.principal,
      row.closing_balance,
      row.emi,
    ] as const;
    return row.joined === 0 ? [...figures] : [...figures, row.joined, row.joined_on];
  });
  return { ...memory, rows };
}

export function readMemory(stored: StoredMemory): ScheduleMemory {
  const rows = stored.rows.map((row) => ({
    seq: row[0],
    due_date: row[1],
    amount: row[2],
    interest: row[3],
    principal: row[4],
    closing_balance: row[5],
    joined: row[7] ?? 0,
    joined_on: row[8] ?? null,
    emi: row[6],
  }));
  return { ...stored, rows };
}
