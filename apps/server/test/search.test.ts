import { afterAll, beforeAll, expect, test } from 'vitest';
import { FIELDS, startApp } from './support/app';

let app, staff, requestNumber;

const search = async (q, cursor = '') =>
  (await staff.get(`/staff/loans?q=${encodeURIComponent(q)}&cursor=${cursor}`)).body;
const found = async (q) => (await search(q)).items.map((loan) => loan.loan_number);

beforeAll(async () => {
  app = await startApp();
  staff = await app.newUser({ role: 'staff' });
  const ananya = await app.newUser({ customer_id: '40000001', name: 'Ananya Rao', mobile: '9876543210' });
  const rohan = await app.addCustomer({ name: 'रोहन राव', mobile: '+14165550123' });
  const parent = await app.addCustomer({ name: "M.K. D'Souza-Rao", email: 'mk@example.org' });
  const loanId = await app.addLoan(ananya, {}, { loan_number: 'EDU2025004821' });
  await app.addLoan(rohan, {}, { loan_number: 'edu/4471/2024', co_applicant_id: parent.id });

  const draft = (await ananya.post(`/loans/${loanId}/tranches`, FIELDS)).body;
  const submit = { declaration: true, version: draft.version };
  requestNumber = (await ananya.post(`/tranches/${draft.id}/submit`, submit)).body.number;
});
afterAll(() => app.stop());

test.each([
  ['the start of its number', 'edu2025', ['EDU2025004821']],
  ['its last digits', '4821', ['EDU2025004821']],
  ['its mask', '•••• 4471/2024', ['edu/4471/2024']],
  ['its last digits, read out without the slash', '4471 2024', ['edu/4471/2024']],
  ['a customer ID', '40000001', ['EDU2025004821']],
  ['a mobile as people write it', '+91 98765-43210', ['EDU2025004821']],
  ['a mobile abroad', '+1 416 555 0123', ['edu/4471/2024']],
  ["a co-applicant's e-mail", 'MK@example.org', ['edu/4471/2024']],
  ['the starts of a name, in any order', 'RAO anan', ['EDU2025004821']],
  ['a surname that two parties share', 'rao', ['edu/4471/2024', 'EDU2025004821']],
  ['a name with an apostrophe', 'd’souza', ['edu/4471/2024']],
  ['a name in Devanagari', 'राव', ['edu/4471/2024']],
])('staff find a loan by %s', async (_, q, numbers) => {
  expect(await found(q)).toEqual(numbers);
});

test('staff find a loan by the number of a request, with or without its letters', async () => {
  expect(await found(requestNumber)).toEqual(['EDU2025004821']);
  expect(await found(requestNumber.replace('TR-', ''))).toEqual(['EDU2025004821']);
});

test.each(['%', '___', "zz' | 'rao", 'zz:* | !zz', '\\', 'zz\\', 'Ananya Nair'])(
  '%s is only text',
  async (q) => {
    expect(await found(q)).toEqual([]);
  },
);

test('matches of every kind come once each, by number, across pages', async () => {
  const [named, other] = [await app.addCustomer({ name: 'Zed Ali' }), await app.addCustomer()];
  const numbers = [];
  for (let count = 10; count < 70; count++) {
    numbers.push([`A${count}`, `B${count}ZED`, `ZED${count}`, `ZED${count}`][count % 4]);
    await app.addLoan(
      count % 4 === 0 || count % 4 === 3 ? named : other,
      {},
      { loan_number: numbers.at(-1) },
    );
  }
  const first = await search('zed');
  const second = await search('zed', first.next_cursor);
  expect([...first.items, ...second.items].map((loan) => loan.loan_number)).toEqual(numbers.sort());
  expect(second.next_cursor).toBeNull();
});
