import { describe, expect, test } from 'vitest';

import { blankDraft, draftOf, needsSync } from '@/features/tranches/drafts/draft';
import { transition } from '@/features/tranches/drafts/transition';
import { readTyped, typedFrom } from '@/features/tranches/drafts/typedFields';
import { upgradeDraft } from '@/features/tranches/drafts/upgrade';

import format1 from './fixtures/drafts-format-1.json';

const FIELDS = {
  amount: 120_000_00,
  purpose: 'tuition',
  payee_type: 'institution',
  payee_name: 'Hill College',
};
const onServer = (more = {}) => ({
  ...{ id: 't', loan_id: 'l', version: 1, status: 'draft', remark: null, attachments: [], events: [] },
  ...FIELDS,
  ...more,
});
const attachment = (id) => ({
  id,
  tranche_id: 't',
  file_name: `${id}.pdf`,
  mime: 'application/pdf',
  size_bytes: 100,
});

const typed = (fields, note = '') => ({
  type: 'typed',
  typed: typedFrom({ ...FIELDS, ...fields }),
  note,
  at: 1,
});
const fetched = (more) => ({ type: 'fetched', tranche: onServer(more) });
const add = (key) => ({
  type: 'fileAdded',
  file: { key, name: key, mime: 'application/pdf', size: 100 },
  at: 1,
});
const remove = (key) => ({ type: 'fileRemoved', key, at: 1 });
const uploaded = (key, staged = false) => ({ type: 'uploaded', key, attachment: attachment(key), staged });
const after = (draft, ...events) => events.reduce((next, event) => transition(next, event), draft);

const EVENTS = {
  typed: typed({ amount: 150_000_00 }),
  writeBegan: { type: 'writeBegan', key: 'k' },
  writeAccepted: { type: 'writeAccepted', tranche: onServer() },
  writeRefused: { type: 'writeRefused' },
  stillDraft: fetched({}),
  foundSent: fetched({ status: 'submitted', version: 2 }),
  vanished: { type: 'vanished', inUse: false },
  submitBegan: { type: 'submitBegan' },
  submitAccepted: { type: 'submitAccepted' },
  submitRefused: { type: 'submitRefused' },
};
const local = after(blankDraft('d', 'l'), typed({}));
const creating = after(local, EVENTS.writeBegan);
const linked = after(creating, EVENTS.writeAccepted);
const edited = after(linked, EVENTS.typed);
const saving = after(edited, EVENTS.writeBegan);
const unconfirmed = after(linked, EVENTS.submitBegan);
const overtaken = after(edited, EVENTS.foundSent);
const RETURNED = { status: 'returned', version: 4, attachments: [attachment('old')] };
const revision = after(draftOf(onServer(RETURNED)), EVENTS.typed);

// Each event that is not named leaves the state as it is. Null: the draft leaves the phone.
test.each([
  ['local', local, { writeBegan: 'creating' }],
  ['creating', creating, { writeAccepted: 'linked', writeRefused: 'local' }],
  ['linked', linked, { writeBegan: 'saving', submitBegan: 'unconfirmed', foundSent: null, vanished: null }],
  [
    'linked, with an unsent edit',
    edited,
    { writeBegan: 'saving', submitBegan: 'unconfirmed', foundSent: 'overtaken', vanished: 'local' },
  ],
  [
    'linked to a Returned request',
    revision,
    { submitBegan: 'unconfirmed', foundSent: 'overtaken', vanished: 'local' },
  ],
  ['saving', saving, { writeAccepted: 'linked', writeRefused: 'linked', vanished: 'local' }],
  [
    'unconfirmed',
    unconfirmed,
    { submitAccepted: null, foundSent: null, submitRefused: 'linked', stillDraft: 'linked', vanished: null },
  ],
  ['overtaken', overtaken, { stillDraft: 'linked', vanished: 'local' }],
])('the moves from %s', (name, draft, moves) => {
  const state = /^\w+/.exec(name)![0];
  const eachEvent = (outcome) =>
    Object.fromEntries(Object.entries(EVENTS).map(([key, event]) => [key, outcome(event)]));
  const before = structuredClone(draft);
  expect(eachEvent((event) => transition(draft, event)?.sync.state ?? null)).toEqual({
    ...eachEvent(() => state),
    ...moves,
  });
  expect(draft).toEqual(before);
});

test.each([
  ['an untouched form', blankDraft('d', 'l'), false],
  ['a draft with no file', local, true],
  ['a draft that the server has whole', linked, false],
  ['a changed amount', edited, true],
  [
    'a regrouped amount',
    after(linked, { ...typed({}), typed: { ...linked.typed, amount: '120000' } }),
    false,
  ],
  ['a removed file', after(linked, add('a'), remove('a')), true],
  ['an unanswered submit', unconfirmed, true],
  ['edits to a Returned request', after(revision, remove('old')), false],
])('whether %s is sent by itself', (_, draft, sent) => expect(needsSync(draft)).toBe(sent));

describe('changes made elsewhere', () => {
  test('are taken in, except where she changed the same field, and she is told', () => {
    const merged = after(edited, fetched({ version: 2, amount: 1_00, payee_name: 'Lake College' }));
    expect(merged.typed).toMatchObject({ amount: '1,50,000', payee_name: 'Lake College' });
    expect(merged.notice.kind).toBe('changed');
  });

  test('are not imagined when the server has only what she sent', () => {
    expect(after(edited, EVENTS.stillDraft)).toMatchObject({ typed: edited.typed, notice: null });
  });

  test('do not end a draft whose form is open, and its files go again', () => {
    const draft = after(linked, add('a'), uploaded('a'), { type: 'vanished', inUse: true });
    expect(draft).toMatchObject({ sync: { state: 'local' }, files: [{ state: 'waiting' }] });
    const afresh = after(draft, EVENTS.writeBegan, {
      type: 'writeAccepted',
      tranche: onServer({ id: 'new' }),
    });
    expect(after(afresh, uploaded('a'))).toBe(afresh);
  });
});

describe('a file whose reply was lost', () => {
  test('is removed by its id, and not with another of its size', () => {
    const draft = after(
      linked,
      add('mine'),
      remove('mine'),
      fetched({ attachments: [attachment('theirs')] }),
    );
    expect(draft).toMatchObject({ files: [{ attachmentId: 'theirs' }] });
    expect(draft.removals).toEqual({ mine: 'done' });
  });

  test('is still removed if it lands late', () => {
    const draft = after(
      linked,
      add('a'),
      remove('a'),
      fetched({}),
      fetched({ attachments: [attachment('a')] }),
    );
    expect(draft).toMatchObject({ files: [], removals: { a: 'due' } });
  });

  test('counts as uploaded once the server lists it', () => {
    const { files } = after(linked, add('a'), fetched({ attachments: [attachment('a')] }));
    expect(files).toMatchObject([{ state: 'attached', onPhone: true }]);
  });
});

describe('a Resubmit', () => {
  const ready = after(
    revision,
    typed({ amount: 150_000_00 }, 'New invoice'),
    remove('old'),
    add('new'),
    uploaded('new', true),
  );
  const unanswered = after(ready, EVENTS.submitBegan);
  const arrived = { amount: 150_000_00, attachments: [attachment('new')], events: [{ note: 'New invoice' }] };

  test('that never arrived keeps every edit, and says so', () => {
    expect(after(unanswered, fetched(RETURNED))).toEqual({
      ...ready,
      notice: { kind: 'notSent', seen: false },
    });
  });

  test('that arrived ends the draft, though its reply was lost', () => {
    expect(after(unanswered, fetched({ ...arrived, status: 'submitted', version: 6 }))).toBeNull();
  });

  test('that arrived and was returned again is not called unsent', () => {
    const draft = after(unanswered, fetched({ ...arrived, status: 'returned', version: 8 }));
    expect(draft).toMatchObject({ note: '', notice: { kind: 'changed' }, files: [{ state: 'attached' }] });
  });
});

// The first release's own code stored these, at five moments of one request's life.
describe('a draft in format 1', () => {
  test.each([
    ['offline', 'local', 100_000_00, 'waiting'],
    ['creating', 'creating', 100_000_00, 'waiting'],
    ['uploading', 'linked', 100_000_00, 'waiting'],
    ['saving', 'saving', 150_000_00, 'attached'],
    ['unconfirmed', 'unconfirmed', 150_000_00, 'attached'],
  ])('stored while %s opens as %s', (moment, state, amount, fileState) => {
    const old = format1[moment];
    const { key, name, attachmentId } = old.files[0];
    const draft = upgradeDraft(old)!;
    expect(readTyped(draft.typed)).toMatchObject({
      amount,
      payee_name: 'Coastal Medical College',
      payee_bank_code: null,
    });
    expect(draft.files).toMatchObject([{ key, name, attachmentId: attachmentId ?? key, state: fileState }]);
    expect(Object.keys(draft.removals)).toEqual(old.removedFiles.map((file) => file.attachmentId));
    expect([draft.sync.state, draft.sync.write]).toEqual([state, old.pending ?? undefined]);
  });

  test('has one file when its unanswered upload turns out to have arrived', () => {
    const draft = upgradeDraft(format1.uploading)!;
    const repeat = {
      type: 'uploaded',
      key: draft.files[0]!.key,
      attachment: { id: 'a', tranche_id: 't' },
      staged: false,
    };
    const { files } = after(draft, fetched({ attachments: [attachment('a')] }), repeat);
    expect(files).toMatchObject([{ attachmentId: 'a', onPhone: true }]);
  });

  test('is read, while one from a later release is left alone', () => {
    expect(upgradeDraft({ ...local, format: 3 })).toBeUndefined();
  });
});
