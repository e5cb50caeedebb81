import { addDays } from '@edloan/domain';
import { BORROWER, expect, expectAccessible, signIn, test } from './support';
import {
  expectNothingCutOff,
  EVENTFUL,
  firstLoan,
  INSTITUTION,
  loanCard,
  openLoan,
  OVERDUE,
  postEvent,
  region,
  setTextSize,
  shownDay,
  SIMPLE_INTEREST,
  tab,
  THREE_LOANS,
} from './support/loans';
import { button } from './support/requests';

const list = (page) => region(page, 'Instalments');
const rows = (page) => list(page).getByRole('group', { name: /^Instalment / });
const row = (page, seq) => list(page).getByRole('group', { name: new RegExp(`^Instalment ${seq},`) });

async function scheduleOf(demo, customer) {
  const loan = await firstLoan(demo, customer);
  const { items } = await (await demo.api(customer)).get(`/loans/${loan.id}/instalments`);
  return { today: loan.as_of, items, unpaid: items.find((each) => each.status !== 'paid') };
}

/** The row is the first whose text is in view; a remark about it may be above it. */
async function expectAtTop(page, seq) {
  const topmost = async () => {
    const edge = (await list(page).boundingBox()).y;
    return rows(page).evaluateAll(
      (all, y) => all.find((each) => each.getBoundingClientRect().bottom > y + 1)?.ariaLabel,
      edge,
    );
  };
  await expect.poll(topmost).toMatch(new RegExp(`^Instalment ${seq},`));
}

async function jumpTo(page, year) {
  await button(page, /jump to a year/).click();
  await page.getByRole('radio', { name: year }).click();
}

test.describe('the sample book', () => {
  test.use({ readOnly: true });

  test("a row that the lender's schedule has as a prepayment says so", async ({ page, demo }) => {
    const { unpaid } = await scheduleOf(demo, SIMPLE_INTEREST);
    await page.route('**/instalments', async (call) => {
      const schedule = await (await call.fetch()).json();
      schedule.items[unpaid.seq - 1].kind = 'prepayment';
      schedule.items.length = unpaid.seq;
      await call.fulfill({ json: schedule });
    });
    await openLoan(page, SIMPLE_INTEREST, 'Schedule');
    await expect(list(page)).toContainText(`No. ${unpaid.seq} is a prepayment, not an EMI`);
    // A list too short to fill the screen still opens on its unpaid row, and draws those above it.
    await expect(row(page, unpaid.seq - 1)).toBeAttached();
    await expectAtTop(page, unpaid.seq);
  });

  test('a row has number, date, EMI, interest, principal, balance and status, and is spoken in words', async ({
    page,
    demo,
  }) => {
    const { today, unpaid } = await scheduleOf(demo, SIMPLE_INTEREST);
    const date = shownDay(addDays(today, 18));
    await openLoan(page, SIMPLE_INTEREST, 'Schedule');
    // ₹6,00,000 × 10.75% ÷ 12
    await expect(row(page, unpaid.seq)).toHaveText(`${unpaid.seq}${date} ₹5,375Due ₹0₹5,375 ₹6,00,000`);
    await expect(row(page, unpaid.seq)).toHaveAccessibleName(
      /Due\. EMI 5 thousand 375 rupees.*Balance 6 lakh rupees/,
    );
    await expectAccessible(page);
  });

  for (const textSize of [100, 200]) {
    test(`204 rows open at the oldest unpaid one and jump to any year, with text at ${textSize}%`, async ({
      page,
      demo,
    }) => {
      const { items, unpaid } = await scheduleOf(demo, BORROWER);
      await page.setViewportSize({ width: 320, height: 568 });
      await openLoan(page, BORROWER, 'Summary');
      await setTextSize(page, textSize);
      await tab(page, 'Schedule').click();
      await expectAtTop(page, unpaid.seq);

      for (const index of [203, 100, 0]) {
        const year = items[index].due_date.slice(0, 4);
        await jumpTo(page, year);
        await expectAtTop(page, items.find((each) => each.due_date.startsWith(year)).seq);
        await expect(button(page, `${year}, jump to a year`)).toBeVisible();
        expect(await rows(page).count()).toBeLessThan(60);
      }
      await button(page, 'Next to pay').click();
      await expectAtTop(page, unpaid.seq);
    });
  }

  test('bands name the study and repayment periods, and a tranche is marked with what it changed', async ({
    page,
    demo,
  }) => {
    const { items } = await scheduleOf(demo, BORROWER);
    await openLoan(page, BORROWER, 'Schedule');
    await jumpTo(page, items[0].due_date.slice(0, 4));
    await expect(list(page)).toContainText(
      /^Study periodYou pay part of the interest.*₹12,00,000 paid out on/,
    );
    await expect(list(page)).toContainText(
      /₹11,00,000 paid out on [^₹]+stays at ₹5,000; the interest goes from ₹11,500 to/,
    );
    await expect(row(page, 2)).toHaveText(
      /₹11,500Paid\s₹0₹5,000\s₹12,00,000₹6,500 of the interest is deferred$/,
    );

    await jumpTo(page, items.find((each) => each.joined > 0).due_date.slice(0, 4));
    await expect(list(page)).toContainText(
      /RepaymentEach EMI[^₹]+₹[\d,]+ of deferred interest joins the principal here/,
    );
  });

  test('a new rate and a prepayment are marked with their effect, and reworked rows say that they are estimates', async ({
    page,
    demo,
  }) => {
    const { items } = await scheduleOf(demo, EVENTFUL);
    await page.setViewportSize({ width: 390, height: 2400 });
    await openLoan(page, EVENTFUL, 'Schedule', '4471/2024');
    await jumpTo(page, items[0].due_date.slice(0, 4));
    await expect(list(page)).toContainText(
      /Rate up from 12% to 12\.5%[^₹]+The EMI goes from ₹28,694 to ₹29,241/,
    );
    await expect(list(page)).toContainText(
      /₹5,00,000 prepaid on [^₹]+took 3 years 3 months off the loan.*?The EMI stays at ₹29,241/,
    );

    await button(page, 'Back').click();
    await loanCard(page, '9902/2024').getByRole('button').first().click();
    await tab(page, 'Schedule').click();
    await expect(row(page, 13)).not.toContainText('≈');
    await expect(row(page, 15)).toContainText('≈₹');
    await expect(row(page, 15)).toHaveAccessibleName(/This is an estimate/);
    await button(list(page), /How to pay/).click();
    await expect(region(page, 'Total to pay')).toContainText('The instalment is an estimate');
  });

  test('an advance is shown against its row; an undrawn loan says why it has none; a closed one is all paid', async ({
    page,
  }) => {
    const open = async (ending) => {
      await button(page, 'Back').click();
      await loanCard(page, ending).getByRole('button').first().click();
      await tab(page, 'Schedule').click();
    };
    await openLoan(page, THREE_LOANS, 'Schedule', '3390');
    await expect(list(page)).toContainText('₹10,000.50 paid in advance goes to no.');

    await open('9916');
    await expect(page.getByText('No schedule yet')).toBeVisible();
    await expectAccessible(page);

    await open('0542');
    await expectAtTop(page, 1);
    await expect(list(page).getByRole('group', { name: 'Totals' })).toHaveText(
      /^Instalments paid(?<sum>₹[\d,]+)Left to pay₹0In all\k<sum>12 of 12/,
    );
  });

  test('a phone in Toronto shows the same due dates as one in Delhi', async ({ browser, demo }) => {
    const { today, unpaid } = await scheduleOf(demo, BORROWER);
    const due = shownDay(addDays(today, 5));
    for (const timezoneId of ['Asia/Kolkata', 'America/Toronto']) {
      const page = await browser.newPage({ timezoneId });
      await signIn(page, BORROWER);
      await expect(loanCard(page)).toContainText(`Next due₹5,000on ${due}`);
      await loanCard(page).getByRole('button').first().click();
      await tab(page, 'Schedule').click();
      await expect(row(page, unpaid.seq)).toContainText(due);
      await page.close();
    }
  });

  test('the ₹10 crore schedule fits 320 wide in two-line rows, and stacks them for text at 200%', async ({
    page,
    demo,
  }) => {
    const { unpaid } = await scheduleOf(demo, INSTITUTION);
    await page.setViewportSize({ width: 320, height: 568 });
    await openLoan(page, INSTITUTION, 'Schedule');
    await expect(row(page, unpaid.seq)).toHaveText(
      /^\d+ \w+ \d{4}\s₹[\d,]+Due\s₹[\d,]+₹[\d,]+\s₹8,\d\d,\d\d,\d{3}$/,
    );
    await expectNothingCutOff(page);

    await setTextSize(page, 200);
    await expect(row(page, unpaid.seq)).toContainText('Balance₹8,');
    await expectAtTop(page, unpaid.seq);
    await expectNothingCutOff(page);
    expect(
      await rows(page).evaluateAll(
        (all) => all.filter((each) => each.scrollHeight > each.offsetHeight).length,
      ),
    ).toBe(0);
    await expectAccessible(page);
  });
});

test('a bounced instalment is overdue and opens first; a part payment shows what is left of it', async ({
  page,
  demo,
}) => {
  const { unpaid } = await scheduleOf(demo, OVERDUE);
  await openLoan(page, OVERDUE, 'Schedule');
  await expectAtTop(page, unpaid.seq);
  await expect(row(page, unpaid.seq)).toContainText('Overdue ₹0₹5,104');

  await postEvent(demo, OVERDUE, { kind: 'credit', amount: 2_000_25 });
  await expect(list(page)).toContainText('part paid: ₹2,000.25 received, ₹3,103.75 left to pay');
  await expectAtTop(page, unpaid.seq);
  await expectAccessible(page);

  await postEvent(demo, OVERDUE, { kind: 'credit', amount: 3_103_75 });
  await expect(row(page, unpaid.seq)).toContainText('Paid');
  await expect(list(page)).not.toContainText('part paid');
});

test('a back-dated disbursement pays its days on the first row not yet due, and past rows stay', async ({
  page,
  demo,
}) => {
  const { unpaid } = await scheduleOf(demo, SIMPLE_INTEREST);
  await postEvent(demo, SIMPLE_INTEREST, {
    kind: 'disbursement',
    amount: 1_00_000_00,
    reference: 'UTR-LATE',
    daysAgo: 40,
  });
  await openLoan(page, SIMPLE_INTEREST, 'Schedule');

  // ₹5,375 + ₹1,00,000 × 10.75% × 58 ÷ 365, and then ₹7,00,000 × 10.75% ÷ 12.
  await expect(list(page)).toContainText(
    'The instalment goes from ₹5,375 to ₹7,083, then ₹6,271. It was recorded later',
  );
  await expect(row(page, unpaid.seq)).toContainText('₹7,083 ₹7,00,000');
  await expect(row(page, unpaid.seq - 1)).toContainText('Paid ₹0₹5,375 ₹6,00,000');
});
