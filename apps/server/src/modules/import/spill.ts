import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ImportError } from './report';

const BLOCK_LENGTH = 16 * 1024;

interface Part {
  waiting: string;
  blocks: [offset: number, length: number][];
  count: number;
}

function orNoRoom<Result>(write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    const cause = `Working space cannot be written here (${(error as NodeJS.ErrnoException).code}). Free some room, or set TMPDIR`;
    throw new ImportError({ file: tmpdir(), cause });
  }
}

function hashOf(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return hash >>> 8;
}

/**
 * Sorts rows into parts on disk, so that all rows with one key can be read together in little memory. The file is
 * unlinked as soon as it is open: not even a kill leaves customers' data behind.
 */
export class Spill {
  readonly #handle: number;
  readonly #parts: Part[];
  #size = 0;

  constructor(partCount: number) {
    const file = path.join(tmpdir(), `edloan-import-${randomUUID()}`);
    this.#handle = orNoRoom(() => openSync(file, 'wx+', 0o600));
    unlinkSync(file);
    this.#parts = Array.from({ length: partCount }, () => ({ waiting: '', blocks: [], count: 0 }));
  }

  /** Takes a line of text that stands for some rows. Gives the number of rows now in its part. */
  add(key: string, line: string, rowCount: number): number {
    const part = this.#parts[hashOf(key) % this.#parts.length] as Part;
    part.waiting += `${line}\n`;
    if (part.waiting.length >= BLOCK_LENGTH) {
      const block = Buffer.from(part.waiting);
      orNoRoom(() => appendFileSync(this.#handle, block));
      part.blocks.push([this.#size, block.length]);
      part.waiting = '';
      this.#size += block.length;
    }
    return (part.count += rowCount);
  }

  /** A part's lines, in the order that they were added. */
  read(index: number): string[] {
    const { blocks, waiting } = this.#parts[index] as Part;
    const texts = blocks.map(([offset, length]) => {
      const block = Buffer.allocUnsafe(length);
      return block.toString('utf8', 0, readSync(this.#handle, block, 0, length, offset));
    });
    return (texts.join('') + waiting).split('\n').slice(0, -1);
  }

  close(): void {
    closeSync(this.#handle);
  }
}
