import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FileStoreError } from '../../src/platform/files/file-store';
import { memoryFileStore } from '../../src/platform/files/memory';
import { openFileStore } from '../../src/platform/files/open';
import { readSettings } from '../../src/platform/settings';
import { scratchFolder } from '../support/scratch';
import { hasSeaweed, startSeaweed } from '../support/seaweed';

const PDF = 'application/pdf';
const invoice = Buffer.from('invoice');

function behavesAsAFileStore(open) {
  it('gives back the bytes of a 10 MB file', async () => {
    const store = await open();
    const bytes = randomBytes(10 * 1024 * 1024);
    await store.put('attachments/2027/large.pdf', bytes, PDF);
    expect(bytes.equals(await buffer(await store.read('attachments/2027/large.pdf')))).toBe(true);
  });

  it('removes a file, twice if asked, and then fails to read it', async () => {
    const store = await open();
    await store.put('gone', invoice, PDF);
    await store.remove('gone');
    await store.remove('gone');
    await expect(store.read('gone')).rejects.toThrow(FileStoreError);
  });

  it.each(['../outside', 'a/../../outside', '/outside', 'a\\b', ''])('refuses the key %j', async (key) => {
    await expect((await open()).put(key, invoice, PDF)).rejects.toThrow('is not a file key');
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
    await store.put('a/b', invoice, PDF);
    const modes = ['.', 'a', 'a/b'].map((name) => statSync(path.join(root, name)).mode & 0o777);
    expect(modes).toEqual([0o700, 0o700, 0o600]);
  });

  it('fail while the folder is away, and work again when it is back', async () => {
    const { root, store } = await openFolder();
    await store.put('a/kept', invoice, PDF);
    renameSync(root, `${root}-away`);
    await expect(store.put('a/new', invoice, PDF)).rejects.toThrow(FileStoreError);
    await expect(store.remove('a/kept')).rejects.toThrow(FileStoreError);
    expect(existsSync(root)).toBe(false);
    renameSync(`${root}-away`, root);
    expect(await text(await store.read('a/kept'))).toBe('invoice');
  });

  it('leave nothing behind after a failed save', async () => {
    const { root, store } = await openFolder();
    mkdirSync(path.join(root, 'taken'));
    await expect(store.put('taken', invoice, PDF)).rejects.toThrow(FileStoreError);
    expect(readdirSync(root)).toEqual(['taken']);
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
    await expect(store.put('a', invoice, PDF)).rejects.toThrow('SignatureDoesNotMatch');
  });

  it('wait for a reader that pauses for longer than the store may', async () => {
    const store = await open();
    await store.put('slow', Buffer.alloc(10_000_000), PDF);
    const download = await store.read('slow');
    await sleep(5_000);
    expect((await buffer(download)).length).toBe(10_000_000);
  });

  it('give up on a silent store, and work again when it is back', async () => {
    const store = await open();
    await seaweed.freeze(() => expect(store.put('late', invoice, PDF)).rejects.toThrow(FileStoreError));
    await store.put('late', invoice, PDF);
    expect(await text(await store.read('late'))).toBe('invoice');
  });
});
