import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { BOOK, customers, events, HISTORY, lines, loans, useBook, type Contents } from './book';
import {
  date1904Cell,
  dateCell,
  errorCell,
  formulaCell,
  packedDateCell,
  percentCell,
  twelveDigitCell,
  twoDecimalCell,
  wholeRupeeCell,
  workbook,
  type Cell,
} from './workbook';

const cellsOf = (csv: string): Cell[][] =>
  csv
    .trim()
    .split('\n')
    .map((line) => line.split(','));
const eachLine = (change: (line: string) => string) => BOOK.events.replace(/.+/g, change);
const eventSheet = (...rows: Cell[][]) => workbook({ Sheet1: [...cellsOf(events()), ...rows] });

describe.skipIf(!hasPostgres)('files as people save them', () => {
  const book = useBook();

  const RESPELT: Record<string, Contents> = {
    semicolons: { events: BOOK.events.replaceAll(',', ';') },
    tabs: { events: BOOK.events.replaceAll(',', '\t') },
    bars: { events: BOOK.events.replaceAll(',', ' | ') },
    'a BOM and CRLF': { events: `\ufeff${BOOK.events.replaceAll('\n', '\r\n')}` },
    'no last line break': { events: BOOK.events.trim() },
    "Excel's sep= line": { events: `sep=;\n${BOOK.events.replaceAll(',', ';')}` },
    'a title and blank rows': {
      events: `"Events, for 5" Jan\n,,,,,,\n\n${eachLine((line) => `${line}\n,,,\n`)}`,
    },
    'every cell quoted': { events: `\ufeff${eachLine((line) => `"${line.replaceAll(',', '","')}"`)}` },
    'headings in words': {
      events: lines('Loan Number, REFERENCE ,Kind,Date,"Amount\n(₹)",Narration,Reverses', ...HISTORY),
    },
    'columns reversed, and one more': {
      events: eachLine((line) => `${line},Branch`.split(',').reverse().join()),
    },
    'rows reversed, and the header again': { events: events(...HISTORY.toReversed()) + events() },
    'two exports joined, their columns in another order': {
      events:
        events(HISTORY[0]!) +
        lines(
          '\ufeffreference,loan_number,kind,date,narration,amount,reverses',
          'P1,L1,credit,2026-11-05,,28694,',
          'P2,L1,credit,2026-12-05,,28694,',
        ),
    },
    "a ledger's signs": {
      events: events(
        'L1,UTR1,disbursement,2026-10-05,2000000.00 Dr,First year,',
        'L1,P1,CR,2026-11-05,+28694,,',
        'L1,P2,Cr.,2026-12-05,"28,694.00 CR",,',
      ),
    },
    "a workbook on LibreOffice's 1904 calendar, with a chart": {
      events: workbook(
        {
          Chart: null,
          Ledger: cellsOf(BOOK.events).map((row, at) =>
            at ? row.with(3, date1904Cell(row[3] as string)) : row,
          ),
        },
        'date1904="true"',
      ),
    },
    'cells as they show': {
      events: eventSheet(
        ['L1', 'UTR1', 'disbursement', packedDateCell('2026-10-05'), 2e6, 'First year'],
        ['L1', 'P1', 'credit', packedDateCell('2026-11-05'), twoDecimalCell(28694.0031)],
        ['L1', 'P2', 'credit', packedDateCell('2026-12-05'), twoDecimalCell(28693.9951)],
      ),
    },
    'ISO date cells, and formulas that give no text': {
      events: eventSheet(
        ...cellsOf(lines(...HISTORY)).map((row) =>
          row
            .with(3, { attributes: 't="d" s="1"', xml: `<v>${row[3]}T00:00:00</v>` })
            .with(6, { attributes: 't="str"', xml: '<f>IF(A1,"","")</f><v></v>' }),
        ),
      ),
    },
    'empty cells dropped or added': {
      events: events(`${HISTORY[0]},`, 'L1,P1,credit,2026-11-05,28694', HISTORY[2]!),
    },
    'values as typed': {
      customers: customers(
        `'20000001,Asha Rao,+91 98000-00001,ASHA@Example.org,Student`,
        '="20000002",Ravi Rao,09800000002,NULL,STUDENT',
      ),
      loans: loans({
        annual_rate: '12.00 %',
        repayment_mode: 'Full EMI',
        product: 'Student - International',
      }),
      events: events(
        'L1,UTR1,Disbursement,05-Oct-2026,"₹ 20,00,000.00",First year,-',
        'L1,P1,CREDIT,"Nov 5, 2026","Rs. 28,694/-",,',
        'L1,P2,credit,2026-12-04T18:30:00Z,28694.0,,',
      ),
    },
    'one workbook with typed cells': (() => {
      const file = workbook({
        Notes: [['Exported for the app']],
        People: [
          ['Customers'],
          [],
          ...cellsOf(BOOK.customers).with(2, [20000002, 'Ravi Rao', 9800000002, null, 'student']),
        ],
        Loans: cellsOf(BOOK.loans).map((row) =>
          row.map((cell) => (cell === '12' ? percentCell('0.11999999999999999') : cell)),
        ),
        Ledger: [
          ...cellsOf(events()),
          ['L1', 'UTR1', 'disbursement', dateCell('2026-10-05'), 2e6, 'First year'],
          ['L1', 'P1', 'credit', dateCell('2026-11-05', -1e-8), 28693.999999999996],
          ['L1', 'P2', 'credit', dateCell('2026-12-05', 0.9), formulaCell(28694)],
        ],
      });
      return { customers: file, loans: file, events: file };
    })(),
  };

  test.each(Object.keys(RESPELT))('%s: the same book', async (name) => {
    await book.load(BOOK);
    const clean = await book.contents();
    await book.empty();
    expect((await book.load({ ...BOOK, ...RESPELT[name] })).problems).toEqual([]);
    expect(await book.contents()).toEqual(clean);
  });

  test.each([
    '-----------,---------,----,----,------,---------,--------\n',
    '\n(3 rows affected)\n',
    '3 rows selected.\n',
    'TRAILER,3',
    'Grand Total,,,,2057388,,\n',
    'L1,,Total,,2057388,,\n',
    ',,,,2057388,,\n',
    '*** End of report ***',
    '\x1a',
    'L1,FEE,charge,2026-12-05,0.00,Waived,\n',
  ])('%j is passed over, with a note', async (footer) => {
    const { problems, notes, counts } = await book.load({ ...BOOK, events: BOOK.events + footer });
    expect([problems, counts.events?.added]).toEqual([[], 3]);
    expect(notes).toEqual([
      expect.stringMatching(/^events, line [56].*(passed over|zero, so the row was left)$/),
    ]);
  });

  test('a row that only sounds like a total is a row', async () => {
    const { notes, problems } = await book.load({
      customers: lines('name,customer_id,mobile', 'Total Learning,20000001,9800000001'),
      loans: loans({ loan_number: 'TOTAL' }, {}),
      events: events('TOTAL,U1,disbursement,2026-10-05,5000,,', 'L1,,credit,,5000,Total,'),
    });
    expect(notes).toEqual([]);
    expect(problems).toEqual([
      expect.stringContaining('column reference'),
      expect.stringContaining('column date'),
    ]);
    expect(await book.query('select reference from account_events')).toEqual([{ reference: 'U1' }]);
  });

  test('a mistyped payment whose narration sounds like a total is refused, not passed over', async () => {
    const file = lines(
      'narration,loan_number,reference,kind,date,amount',
      'Total due,L1,P1,credit,2026-11-05,5OO',
    );
    expect((await book.load({ ...BOOK, events: file })).problems).toEqual([
      expect.stringContaining('column amount'),
    ]);
  });

  test.each(['-28694', '"(28,694.00)"', '28694-', '₹ -28694', '28694 Dr'])(
    'a debit of %s',
    async (amount) => {
      await book.load({ ...BOOK, events: events(...HISTORY, `L1,B1,DR,2026-12-07,${amount},,P2`) });
      expect(await book.query("select kind, amount::int from account_events where reference = 'B1'")).toEqual(
        [{ kind: 'debit', amount: 28694_00 }],
      );
    },
  );

  test.each([
    ['windows-1252', Buffer.from(BOOK.events.replace('First year', '\xc9cole\x92s \x80'), 'latin1')],
    ['utf-16le', Buffer.from(`\ufeff${BOOK.events.replace('First year', 'École’s €')}`, 'utf16le')],
  ])('%s text loads once it is named', async (encoding, file) => {
    await book.load({ customers: BOOK.customers, loans: BOOK.loans });
    await expect(book.load({ events: file })).rejects.toThrow(`--encoding ${encoding}`);
    await expect(book.load({ events: file }, { encoding: 'ansi' })).rejects.toThrow('no known encoding');
    await book.load({ events: file }, { encoding });
    expect(await book.query("select narration from account_events where reference = 'UTR1'")).toEqual([
      { narration: 'École’s €' },
    ]);
  });

  test("a format hides neither paise nor a rate's decimals, and a sheet that is not used is named", async () => {
    const { notes } = await book.load({
      customers: BOOK.customers,
      loans: workbook({
        Loans: cellsOf(BOOK.loans).map((row) =>
          row.map((cell) => (cell === '12' ? twoDecimalCell(11.125) : cell)),
        ),
        More: [['L2', 20000001]],
      }),
      events: eventSheet(['L1', 'UTR1', 'disbursement', dateCell('2026-10-05'), wholeRupeeCell(7174.5)]),
    });
    expect(notes).toEqual(['loans: Sheets not used: "More"']);
    expect(await book.loan()).toMatchObject({ annual_rate: '11.125', disbursed_amount: 7174_50 });
  });

  test('text is stored as it was written, and quoted line breaks count as lines', async () => {
    const text = 'शुल्क\t\\N, "term 1"\n=1+1';
    const good = `L1,UTR1,disbursement,2026-10-05,5000,"${text.replaceAll('"', '""')}",`;
    const { problems } = await book.load({
      ...BOOK,
      events: events(good, 'L1,P1,credit,2026-11-05,5,A 5" file,', 'L9,X,credit,never,5,,'),
    });
    expect(problems).toEqual([expect.stringContaining('events, line 5, column date')]);
    expect(await book.query('select narration from account_events order by position')).toEqual([
      { narration: text },
      { narration: 'A 5" file' },
    ]);
  });

  test('a line ending that falls across two reads counts once', async () => {
    const upToIt = `${BOOK.events.replaceAll('\n', '\r\n')}${' '.repeat(40_000)}\r\n`;
    const file = `${upToIt.padEnd(64 * 1024 - 1)}\r\nL1,X,credit,never,5,,\r`;
    expect((await book.load({ ...BOOK, events: file })).problems).toEqual([
      expect.stringContaining('events, line 7, column date'),
    ]);
  });

  test("a workbook's zero-padded ID keeps its zeros", async () => {
    const row = [twelveDigitCell(200000001), 'A College', 9800000003, null, 'institution'];
    await book.load({ customers: workbook({ Sheet1: [...cellsOf(customers()), row] }) });
    expect((await book.contents()).customers).toMatchObject([{ customer_id: '000200000001' }]);
  });

  const PAYMENT = ['L1', 'P1', 'credit', dateCell('2026-11-05'), 5];
  test.each([
    [events('L1,P1,credit,2026-11-05,5,000,,'), 'line 2, column amount: The amount "5,000" looks split'],
    [events('L1,P1,credit,2026-11-05,28,694,'), 'The amount "28,694" looks split at a comma'],
    [events('L1,P1,credit,2026-11-05,1,28,694'), 'The amount "1,28" looks split at a comma'],
    [events('L1,P1,credit,2026-11-05,28694,50,'), 'The amount "28694,50" looks split at a comma'],
    [events('L1,P1,credit,2026-11-05,-5,,'), 'column amount: The sign "-" does not fit a credit'],
    [events('L1,P1,charge,2026-11-05,(5),,'), 'column amount: The sign "-" does not fit a charge'],
    [events('L1,P1,debit,2026-11-05,5 Cr,,'), 'column amount: The sign "Cr" does not fit a debit'],
    [events('L1,P1,credit,2026-11-05,5,Fees, books,,x'), 'line 2: The row has 9 cells'],
    [
      events(`L1,P1,credit,2026-11-05,\u001b[2J${'9'.repeat(500)},,`),
      `"\\u001b[2J${'9'.repeat(36)}…" is not an amount`,
    ],
    [eventSheet([...PAYMENT, null, errorCell]), 'line 2, column reverses: "#N/A" is a spreadsheet\'s error'],
    [eventSheet([...PAYMENT, formulaCell()]), 'line 2, column narration: "#UNCALCULATED!"'],
    [
      eventSheet(PAYMENT.with(1, 1234567890123456)),
      'column reference: "1.234567890123456e+15" has lost its digits',
    ],
    [eventSheet(PAYMENT.with(4, 28694.1897)), 'column amount: "28694.1897" is not an amount'],
  ])('a row that could be misread is refused (%#)', async (file, message) => {
    expect((await book.load({ ...BOOK, events: file })).problems).toEqual([expect.stringContaining(message)]);
  });

  describe('the order of day and month', () => {
    const dated = (...dates: string[]) => ({
      ...BOOK,
      events: events(...dates.map((date, nth) => `L1,C${nth},charge,${date},5,,`)),
    });

    test.each([
      [['05/09/2026', '13/09/2026'], undefined, '2026-09-05'],
      [['5/9/26', '9/13/26'], undefined, '2026-05-09'],
      [['09.09.2026'], undefined, '2026-09-09'],
      [['05-09-2026'], 'day-first', '2026-09-05'],
      [['05-09-2026'], 'month-first', '2026-05-09'],
    ] as const)('%j with %s starts on %s', async (dates, order, day) => {
      expect((await book.load(dated(...dates), { dates: order })).problems).toEqual([]);
      expect(await book.query("select date::text from account_events where reference = 'C0'")).toEqual([
        { date: day },
      ]);
    });

    test.each([
      [
        ['2026-09-13', '05/09/2026'],
        undefined,
        /line 3, column date: "05\/09\/2026" does not show.*--dates day-first/,
      ],
      [['25-08-20'], undefined, /line 2, column date: .*--dates/],
      [
        ['13/09/2026', '09/13/2026'],
        undefined,
        /line 3, .*has the month first, but "13\/09\/2026" on line 2/,
      ],
      [['05/09/2026', '13/09/2026'], 'month-first', /line 3, .*cannot be month-first/],
    ] as const)('%j with %s stops the import', async (dates, order, message) => {
      await expect(book.load(dated(...dates), { dates: order })).rejects.toThrow(message);
      expect(await book.versions()).toEqual([]);
    });
  });

  const eventRows = cellsOf(BOOK.events);
  const FAULTS: Record<string, [() => string | Buffer, RegExp]> = {
    'a missing column': [
      () => BOOK.events.replace('amount', 'amount (paise)'),
      /line 1: .*no column named amount/,
    ],
    'a column twice': [() => BOOK.events.replace('narration', 'Amount'), /column amount: Two columns/],
    'no header': [() => lines(...HISTORY), /no header in the first 50 lines/],
    'an empty file': [() => '', /The file is empty/],
    'Windows-1252': [
      () => Buffer.from(BOOK.events.replace('First year', 'École'), 'latin1'),
      /line 2, column narration: .*CSV UTF-8/,
    ],
    'UTF-16': [() => Buffer.from(`\ufeff${BOOK.events}`, 'utf16le'), /CSV UTF-8/],
    'a quote never closed': [
      () => BOOK.events.replace('28694,,', '28694,"Oops,'),
      /line 3: A quote opens here/,
    ],
    'a quote closed rows later': [
      () => `${BOOK.events.replace('First', '"First')}L1,C,charge,2026-12-05,5,"Late",\n`,
      /line 2: A quote opens here/,
    ],
    'a file cut short': [() => BOOK.events.slice(0, -5), /line 4: The file ends in the middle of a row/],
    'an endless cell': [() => BOOK.events + 'x'.repeat(200_000), /line 5: The row is longer than 64 KB/],
    'an endless row': [() => BOOK.events + ','.repeat(2_000_000), /line 5: The row is longer than 64 KB/],
    'an endless first line': [() => 'x'.repeat(200_000), /no header/],
    'a broken workbook': [() => eventSheet().subarray(0, 900), /cannot be read/],
    'two likely sheets': [
      () => workbook({ May: eventRows, June: eventRows }),
      /"May" and "June" both hold events/,
    ],
    'a second sheet beside the named one': [
      () => workbook({ Events: eventRows, 'Events (2)': eventRows }),
      /"Events" and "Events \(2\)" both hold events/,
    ],
    'a second header that lacks a column': [
      () => BOOK.events + lines('loan_number,reference,kind,date,paise', 'L1,P3,credit,2027-01-05,500'),
      /line 5: .*no column named amount/,
    ],
    'a second header with other columns': [
      () => BOOK.events + lines('loan_number,reference,kind,date,amount'),
      /line 5: A second header has other columns/,
    ],
    'a vast workbook': [() => workbook({ Sheet1: ' '.repeat(51 * 1024 * 1024) }), /at most 50 MB unzipped/],
    'a cell in the far corner': [
      () => workbook({ Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      /no header/,
    ],
  };

  test.each(Object.keys(FAULTS))('%s stops the import before anything is written', async (name) => {
    const [file, message] = FAULTS[name]!;
    await expect(book.load({ ...BOOK, events: file() })).rejects.toThrow(message);
    expect(await book.versions()).toEqual([]);
  });
});
