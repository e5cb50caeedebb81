import { createDeflate } from 'node:zlib';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { FileStoreError } from '../src/platform/files/file-store';
import { discardFiles } from '../src/platform/files/stored-files';
import { sweepUnnamedFiles } from '../src/platform/files/sweep';
import { multipart, startApp } from './support/app';
import { invoicePdf, PDF } from './support/pdfs';
import { draft } from './support/requests';
import { MB, pdfOf } from './support/uploads';

let app, user, tranche;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  user = await app.newUser();
  tranche = await draft(user, await app.addLoan(user));
});

const attach = (bytes, name?: string) =>
  user.post(`/tranches/${tranche.id}/attachments`, multipart(bytes, name));
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

describe('a PDF', () => {
  test.each([
    ['a blank line before its header', async () => joined('\r\n', PDF)],
    ["a portal's warning before its header", async () => joined('Notice: undefined index\n', PDF)],
    ["only an owner's password", () => invoicePdf({ ownerPassword: 'bursar', pdfVersion: '1.7ext3' })],
  ])('with %s is kept as it came', async (_, make) => {
    const bytes = await make();
    const { body } = await attach(bytes);
    expect(body.mime).toBe('application/pdf');
    expect((await user.get(`/attachments/${body.id}/file`)).bytes).toEqual(bytes);
  });

  test.each([
    ['is four bytes long', joined('%PDF')],
    ['has no page', joined('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n')],
    ['was cut short', PDF.subarray(0, PDF.length / 2)],
    ['has lost its page', Buffer.from(PDF.toString('latin1').replace(/7 0 obj[^]*?endobj/, ''), 'latin1')],
  ])('that %s is refused as damaged', async (_, bytes) => {
    expect(await attach(bytes)).toMatchObject({ status: 415, body: { code: 'damaged_pdf' } });
  });

  test.each(['1.3', '1.7ext3'])(
    'of version %s that needs a password is refused, and says why',
    async (pdfVersion) => {
      const { status, body } = await attach(await invoicePdf({ userPassword: '01011990', pdfVersion }));
      expect([status, body.message]).toEqual([
        415,
        expect.stringContaining('password, so staff cannot open it'),
      ]);
    },
  );

  test('that unpacks to 300 MB is refused, and the next is judged as usual', async () => {
    const packed = await buffer(
      Readable.from(Array(300).fill(Buffer.alloc(MB, ' '))).pipe(createDeflate({ level: 1 })),
    );
    const swollen = joined(
      '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n',
      '3 0 obj<</Type/Page/Parent 2 0 R/Contents 4 0 R>>endobj\n',
      `4 0 obj<</Filter/FlateDecode/Length ${packed.length}>>stream\n`,
      packed,
      '\nendstream endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
    );
    expect((await attach(swollen)).body.code).toBe('too_complex_pdf');
    expect((await attach(PDF)).status).toBe(201);
  });
});

test.each([
  ['फीस 100% जमा.pdf', 'फीस 100% जमा.pdf'],
  ['Gebühr 50%25.pdf', 'Gebühr 50%25.pdf'],
  ['100%De.pdf', '100%De.pdf'],
  [encodeURIComponent('फीस 100% (1).pdf'), 'फीस 100% (1).pdf'],
  ['"Fall" fees.pdf', '"Fall" fees.pdf'],
])('a file sent as %s is named %s', async (sent, kept) => {
  expect((await attach(PDF, sent)).body.file_name).toBe(kept);
});

describe("a user's share of the store", () => {
  const useUp = (bytes, age = '0') =>
    app.db.execute(
      sql`insert into stored_files values (gen_random_uuid(), ${user.id}, ${bytes}, now() - ${age}::interval)`,
    );

  test('is 300 MB in 30 days, for her alone, and a removed file gives its room back', async () => {
    await useUp(500 * MB, '31 days');
    await useUp(299 * MB, '29 days');
    const { body: last } = await attach(pdfOf(MB));
    expect(await attach(PDF)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('300 MB of files in 30 days') },
    });
    const other = await app.newUser();
    const theirs = await draft(other, await app.addLoan(other));
    expect((await other.post(`/tranches/${theirs.id}/attachments`, multipart(PDF))).status).toBe(201);

    await user.delete(`/attachments/${last.id}`);
    expect((await attach(pdfOf(MB))).status).toBe(201);
  });

  test('is not spent on an upload that the store failed to take', async () => {
    await useUp(299 * MB);
    vi.spyOn(app.services.files, 'put').mockRejectedValueOnce(new FileStoreError('Away'));
    expect((await attach(pdfOf(MB))).status).toBe(503);
    expect((await attach(pdfOf(MB))).status).toBe(201);
  });
});

describe('removing files', () => {
  const sweepLater = async () => {
    await app.db.execute(sql`update stored_files set stored_at = stored_at - interval '2 hours'`);
    await sweepUnnamedFiles(app.services);
  };

  test('spares one that a row names, even when asked', async () => {
    const { body } = await attach(PDF);
    await discardFiles(app.services, [body.file_key]);
    await sweepLater();
    expect((await user.get(`/attachments/${body.id}/file`)).bytes).toEqual(PDF);
  });

  test('is finished by the sweep if the store was away', async () => {
    const { body } = await attach(PDF);
    vi.spyOn(app.services.files, 'remove').mockRejectedValueOnce(new FileStoreError('Away'));
    expect((await user.delete(`/attachments/${body.id}`)).status).toBe(200);
    await app.services.files.read(body.file_key);
    await sweepLater();
    await expect(app.services.files.read(body.file_key)).rejects.toThrow();
  });

  test('is guarded by the database for every table that names files', async () => {
    const { rows } = await app.db.execute(sql`
      select attrelid::regclass::text as name,
        exists (select from pg_constraint where conrelid = attrelid and confrelid = 'stored_files'::regclass) as guarded
      from pg_attribute join pg_class on pg_class.oid = attrelid where attname = 'file_key' and relkind = 'r'`);
    expect(rows).toContainEqual({ name: 'attachments', guarded: true });
    expect(rows.filter(({ guarded }) => !guarded)).toEqual([]);
  });
});
