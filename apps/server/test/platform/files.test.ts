import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FileStoreError } from '../../src/platform/files/file-store';
import { memoryFileStore } from '../../src/platform/files/memory';
import { openFileStore } from '../../src/platform/files/open';
import { readSettings } from '../../src/platform/settings';
import { storeThenRecord } from '../../src/platform/files/stored-files';
import { sweepUnnamedFiles } from '../../src/platform/files/sweep';
import { startApp } from '../support/app';
import { scratchFolder } from '../support/scratch';
import { hasSeaweed, startSeaweed } from '../support/seaweed';

const fileOf = (bytes) => ({ content: [bytes], size: bytes.length, mime: 'application/pdf' });
const invoice = fileOf(Buffer.from('invoice'));

let app;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());

function behavesAsAFileStore(open) {
  it('gives back the bytes of a 10 MB file', async () => {
    const store = await open();
    const bytes = randomBytes(10 * 1024 * 1024);
    await store.put('attachments/2027/large.pdf', fileOf(bytes));
    expect(bytes.equals(await buffer(await store.read('attachments/2027/large.pdf')))).toBe(true);
  });

  it('removes a file, twice if asked, and then fails to read it', async () => {
    const store = await open();
    await store.put('gone', invoice);
    await store.remove('gone');
    await store.remove('gone');
    await expect(store.read('gone')).rejects.toThrow(FileStoreError);
  });

  it('is swept of our files that nothing names, and of no others', async () => {
    const storage = { db: app.db, files: await open() };
    const foreign = 'attachments/0f/0f8fad5b-d9cb-469f-a165-70867728950e.pdf';
    await storage.files.put(foreign, invoice);
    const save = async () => {
      const file = { ...invoice, folder: 'attachments', extension: 'pdf' };
      return (await storeThenRecord(storage, file, async (file_key) => ({ file_key }))).file_key;
    };
    const [named, old, fromWrongClock, beingSaved] = [await save(), await save(), await save(), await save()];
    await app.db.execute(sql`create table if not exists added_later (file_key text)`);
    await app.db.execute(sql`insert into added_later values (${named})`);
    const shift = (key, by) =>
      app.db.execute(sql`update stored_files set stored_at = now() + ${by}::interval where key = ${key}`);
    await Promise.all([shift(named, '-1 year'), shift(old, '-61 minutes'), shift(fromWrongClock, '1 year')]);

    await sweepUnnamedFiles(storage);
    for (const key of [old, fromWrongClock]) await expect(storage.files.read(key)).rejects.toThrow();
    for (const key of [named, beingSaved, foreign])
      expect(await text(await storage.files.read(key))).toBe('invoice');
  });

  it.each(['../outside', 'a/../../outside', '/outside', 'a\\b', ''])('refuses the key %j', async (key) => {
    await expect((await open()).put(key, invoice)).rejects.toThrow('is not a file key');
  });
}

describe('files in memory', () => behavesAsAFileStore(memoryFileStore));

describe('files in a folder', () => {
  behavesAsAFileStore(() => openFileStore({ filesUrl: scratchFolder() }));

  async function openFolder() {
    const root = path.join(scratchFolder(), 'files');
    return { root, store: await openFileStore({ filesUrl: root }) };
  }

  it("are closed to the machine's other users", async () => {
    const { root, store } = await openFolder();
    await store.put('a/b', invoice);
    const modes = ['.', 'a', 'a/b'].map((name) => statSync(path.join(root, name)).mode & 0o777);
    expect(modes).toEqual([0o700, 0o700, 0o600]);
  });

  it('fail while the folder is away, and work again when it is back', async () => {
    const { root, store } = await openFolder();
    await store.put('a/kept', invoice);
    renameSync(root, `${root}-away`);
    await expect(store.put('a/new', invoice)).rejects.toThrow(FileStoreError);
    await expect(store.remove('a/kept')).rejects.toThrow(FileStoreError);
    expect(existsSync(root)).toBe(false);
    renameSync(`${root}-away`, root);
    expect(await text(await store.read('a/kept'))).toBe('invoice');
  });

  it('leave nothing behind after a failed save', async () => {
    const { root, store } = await openFolder();
    mkdirSync(path.join(root, 'taken'));
    await expect(store.put('taken', invoice)).rejects.toThrow(FileStoreError);
    expect(readdirSync(root)).toEqual(['taken']);
  });

  it('lose the part that a crash left, when the file is removed', async () => {
    const { root, store } = await openFolder();
    const content = (async function* () {
      yield Buffer.from('half');
      await new Promise(() => undefined);
    })();
    void store.put('cut', { ...invoice, content });
    await expect.poll(() => readdirSync(root)).toHaveLength(1);
    await store.remove('cut');
    expect(readdirSync(root)).toEqual([]);
  });

  it('name FILES_URL when it cannot be a folder', async () => {
    const filesUrl = path.join(scratchFolder(), 'a-file');
    writeFileSync(filesUrl, '');
    await expect(openFileStore({ filesUrl })).rejects.toThrow('FILES_URL');
  });
});

describe.skipIf(!hasSeaweed)('files on an S3-compatible store', () => {
  let seaweed;
  beforeAll(async () => {
    seaweed = await startSeaweed();
  });
  afterAll(() => seaweed?.stop());

  const unused = { DATABASE_URL: 'postgres://unused', SMS_URL: 'http://127.0.0.1/?{to}{text}' };
  const open = (change = {}) => openFileStore(readSettings({ ...unused, ...seaweed.env, ...change }));
  behavesAsAFileStore(open);

  it('fail with a wrong key', async () => {
    const store = await open({ S3_SECRET_ACCESS_KEY: 'wrong' });
    await expect(store.put('a', invoice)).rejects.toThrow('SignatureDoesNotMatch');
  });

  it('wait for a reader that pauses for longer than the store may', async () => {
    const store = await open();
    await store.put('slow', fileOf(Buffer.alloc(10_000_000)));
    const download = await store.read('slow');
    await sleep(5_000);
    expect((await buffer(download)).length).toBe(10_000_000);
  });

  it('give up on a silent store, and work again when it is back', async () => {
    const store = await open();
    await seaweed.freeze(() => expect(store.put('late', invoice)).rejects.toThrow(FileStoreError));
    await store.put('late', invoice);
    expect(await text(await store.read('late'))).toBe('invoice');
  });
});
