import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { ASHA, customers, lines, loans, RAVI, tally, useBook } from './book';

describe.skipIf(!hasPostgres)('the customers file', () => {
  const book = useBook();
  const people = () =>
    book.query('select name, mobile, email, role, on_book from customers order by customer_id');

  test.each([
    ['+1 647 555 0188,asha@example.org,student', '+16475550188', 'asha@example.org', 'student', []],
    ['+49 170 1234567,,Parent', '+491701234567', null, 'student', []],
    [',asha@example.org,', null, 'asha@example.org', 'student', []],
    ['022-23456789,fees@example.org,institution', null, 'fees@example.org', 'institution', ['is a landline']],
    [
      '9800000001,a@example.org; b@example.org,',
      '9800000001',
      'a@example.org',
      'student',
      ['The first was taken'],
    ],
  ])('%s loads, and so does her loan', async (cells, mobile, email, type, notes) => {
    const result = await book.load({ customers: customers(`20000001,Asha Rao,${cells}`), loans: loans() });
    expect(result).toMatchObject({ problems: [], notes: notes.map((note) => expect.stringContaining(note)) });
    expect((await book.contents()).customers).toMatchObject([{ mobile, email, type }]);
    expect(await book.loanNumbers()).toEqual(['L1']);
  });

  test('a customer needs one way to get a code', async () => {
    const { problems } = await book.load({
      customers: customers('20000001,Asha Rao,,,', '20000002,A School,022-23456789,,institution'),
    });
    expect(problems).toEqual(Array(2).fill(expect.stringContaining('needs a mobile or an e-mail')));
    await expect(book.load({ customers: lines('customer_id,name', '20000001,Asha Rao') })).rejects.toThrow(
      'no column named mobile or email',
    );
  });

  test('a file with no type column leaves an institution one', async () => {
    await book.load({ customers: customers('20000001,A School,9800000001,,institution') });
    await book.load({ customers: lines('customer_id,name,email', '20000001,A School,fees@example.org') });
    expect((await book.contents()).customers).toMatchObject([
      { mobile: '9800000001', email: 'fees@example.org', type: 'institution' },
    ]);
  });

  const OFFICER = { name: 'Officer', mobile: '9700000007', email: 'officer@example.org', on_book: false };

  test("a row with an officer's ID and another mobile is refused, and so is her loan", async () => {
    await book.app().addCustomer({ ...OFFICER, customer_id: '20000001', role: 'staff' });
    const { problems, counts } = await book.load({ customers: customers(ASHA), loans: loans() });
    expect(problems).toEqual([
      expect.stringContaining('20000001 is the ID of a staff account with another mobile'),
      expect.stringMatching(
        /^loans, line 2, column customer_id: 20000001 is the ID of a staff account.*skipped$/,
      ),
    ]);
    expect(counts.customers).toEqual(tally(0, 0, 0, 1));
    expect(await people()).toEqual([{ ...OFFICER, role: 'staff' }]);
  });

  test('a loan cannot name an officer, present or former, who is no customer', async () => {
    await book.app().addCustomer({ ...OFFICER, customer_id: '20000007', role: 'staff' });
    await book.app().addCustomer({ ...OFFICER, customer_id: '20000008' });
    const { problems } = await book.load({
      customers: customers(ASHA),
      loans: loans({ co_applicant_id: '20000007' }, { loan_number: 'L2', customer_id: '20000008' }),
    });
    expect(problems).toEqual([
      expect.stringContaining('column co_applicant_id: 20000007 is the ID of a staff account'),
      expect.stringContaining('column customer_id: There is no customer 20000008'),
    ]);
    expect(await book.loanNumbers()).toEqual([]);
  });

  test('an officer who is a customer too joins the book, and stays as the operator made him', async () => {
    await book.app().addCustomer({ ...OFFICER, customer_id: '20000001', role: 'staff' });
    const { problems, notes } = await book.load({
      customers: customers('20000001,O. Ficer,+91 97000 00007,home@example.org,student'),
      loans: loans(),
    });
    expect([problems, notes]).toEqual([[], [expect.stringContaining('an import never changes')]]);
    expect(await people()).toEqual([{ ...OFFICER, role: 'staff', on_book: true }]);
    expect(await book.loanNumbers()).toEqual(['L1']);
  });

  test("a former officer's ID can be a customer's, with none of his contacts, and no column makes staff", async () => {
    await book.app().addCustomer({ ...OFFICER, customer_id: '20000002' });
    const { notes } = await book.load({
      customers: lines('customer_id,name,mobile,role', '20000002,Ravi Rao,9800000002,staff'),
    });
    expect(notes).toEqual(['customers, line 1: Columns not used: "role"']);
    expect(await people()).toEqual([
      { name: 'Ravi Rao', mobile: '9800000002', email: null, role: 'borrower', on_book: true },
    ]);
  });

  test("yesterday's file does not bring back the old mobile, until --again", async () => {
    const yesterday = { customers: customers(ASHA, RAVI) };
    const today = { customers: customers(ASHA.replace('9800000001', '9800000009'), RAVI) };
    const mobile = async () => (await people())[0].mobile;
    await book.load(yesterday);
    await book.load(today);

    const repeat = await book.load(yesterday);
    expect(repeat).toMatchObject({
      refused: 0,
      notes: [expect.stringMatching(/^customers, line 2: .*--again/)],
    });
    expect([repeat.counts.customers, await mobile()]).toEqual([tally(0, 0, 2), '9800000009']);

    await book.load(yesterday, { again: true });
    expect(await mobile()).toBe('9800000001');
    await book.load(today);
    expect(await mobile()).toBe('9800000001');
  });
});
