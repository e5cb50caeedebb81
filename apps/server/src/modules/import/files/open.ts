import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { ImportError, type FileKind } from '../report';
import { openCsv } from './csv';
import type { Table } from './header';

/** Rows of text take about this many times the room that they do in a workbook. */
const WORKBOOK_PACKING = 3;

export interface Source {
  file: string;
  kind: FileKind;
  /** About how many bytes of text it holds. */
  weight: number;
  /** Of its bytes, by which it is known if it comes again. */
  digest: string;
  /** Of a file of text. */
  encoding: string;
  open(): Promise<Table>;
}

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('base64url');
}

/** Checks that a file can be read, and tells a workbook from text by its content. */
export async function findSource(file: string, kind: FileKind, encoding = 'UTF-8'): Promise<Source> {
  const refuse = (cause: string) => new ImportError({ file, cause });
  await access(file, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    throw refuse(code === 'ENOENT' ? 'There is no such file' : `It cannot be read (${code})`);
  });
  const info = await stat(file);
  if (!info.isFile()) throw refuse('This is a folder or a pipe, not a file');
  const { size } = info;
  if (size === 0) throw refuse('The file is empty');

  const format = (await fileTypeFromFile(file).catch(() => undefined))?.ext;
  if (format === 'cfb')
    throw refuse('This is an old xls workbook, or has a password. Save it as plain xlsx or CSV');
  if (format === 'ods' || format === 'gz' || format === 'pdf')
    throw refuse(`This is ${format}, not CSV or xlsx`);

  const source = { file, kind, encoding, digest: await digestOf(file) };
  if (format !== 'xlsx' && format !== 'xlsm' && format !== 'zip')
    return { ...source, weight: size, open: () => openCsv(file, kind, size, encoding) };
  // The workbook reader is large, and most nights bring only text.
  const { openXlsx } = await import('./xlsx');
  return { ...source, weight: size * WORKBOOK_PACKING, open: () => openXlsx(file, kind, size) };
}
