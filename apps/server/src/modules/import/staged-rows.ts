import { sha256 } from '../../platform/digest';
import type { Problem } from './report';
import type { StagedFile } from './stage';

/** Why a row's cells cannot be trusted, if so, and then its cells in the order of the staged columns. */
export type StagedRow = [misfit: Pick<Problem, 'column' | 'cause'> | null, ...cells: string[]];

/** One file's rows for one customer or loan. They stay packed, since most nights most are never looked into. */
export interface PackedRows {
  /** The customer ID or loan number as first written. */
  owner: string;
  /** Each of these is the inside of a JSON array. */
  lines: string;
  rows: string;
}

const inside = (items: unknown[]) => JSON.stringify(items).slice(1, -1);

/** A line for the spill. Neither an owner nor JSON holds a tab. */
export const packRows = (owner: string, lines: number[], rows: StagedRow[]): string =>
  `${owner}\t${inside(lines)}\t${inside(rows)}`;

/** A part's rows by their owner in upper case. */
export function takePart(staged: StagedFile | undefined, part: number): Map<string, PackedRows> {
  const byOwner = new Map<string, PackedRows>();
  for (const line of staged?.spill.read(part) ?? []) {
    const [owner, lines, rows] = line.split('\t') as [string, string, string];
    const key = owner.toUpperCase();
    const earlier = byOwner.get(key);
    if (earlier)
      Object.assign(earlier, { lines: `${earlier.lines},${lines}`, rows: `${earlier.rows},${rows}` });
    else byOwner.set(key, { owner, lines, rows });
  }
  return byOwner;
}

export const linesOf = ({ lines }: PackedRows): number[] => JSON.parse(`[${lines}]`);
export const rowsOf = ({ rows }: PackedRows): StagedRow[] => JSON.parse(`[${rows}]`);

/** The same for the same rows, wherever in a file they stand. */
export const digestOf = ({ order }: StagedFile, { rows }: PackedRows): string => sha256(order + rows);
