import { BAD_CURSOR, type Page } from '@edloan/domain/contract';
import { z } from 'zod';
import { Refusal } from '../refusal';

export const PAGE_SIZE = 50;

/** The sort key of the last row seen, from a cursor that `pageOf` made. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('bad_cursor', BAD_CURSOR);
  }
}

export const readSerialCursor = (cursor: string | undefined) => readCursor(cursor, z.int());

/** `rows` come from a query limited to PAGE_SIZE + 1. */
export function pageOf<Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    next_cursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next_cursor: null });
