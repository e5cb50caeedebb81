import { formatDay, formatRupees } from '@edloan/domain';
import { BORROWER, expect, expectAccessible, pdfFile, signIn, STAFF, test } from './support';
import { inDays, openRequestForm, requestForm } from './support/request-form';

test.describe('before anything is sent', () => {
  test.use({ readOnly: true });
  // These tests share a demo, so their drafts are kept from reaching it.
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const open = XMLHttpRequest.prototype.open;
      XMLHttpRequest.prototype.open = function (method: string, url: string) {
        open.call(this, method, url, true);
        if (method === 'POST' && url.endsWith('/tranches')) this.send = () => undefined;
      };
    }),
  );

  test('₹5,00,000 against ₹4,00,000 left is blocked with the available limit', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo);
    await expect(form.text(/^₹4,00,000$/)).toBeVisible();
    await form.fill('5,00,000');
    await form.submit();
    await expect(form.field('Amount')).toHaveAccessibleDescription('Exceeds available limit of ₹4,00,000');
    await expect(form.field('Amount')).toBeFocused();

    await form.field('Amount').fill('4,00,000');
    await expect(form.field('Amount')).toHaveAccessibleDescription('4 lakh rupees');
  });

  test('amounts are read as typed or pasted, echoed in words and grouped', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo, BORROWER);
    for (const [typed, words, grouped] of [
      ['5,00,000', '5 lakh rupees', '5,00,000'],
      ['500000.50', '5 lakh rupees and 50 paise', '5,00,000.50'],
      ['₹ 5,00,000', '5 lakh rupees', '5,00,000'],
      ['1,250,000', '12 lakh 50 thousand rupees', '12,50,000'],
    ] as const) {
      await form.field('Amount').fill(typed);
      await expect(form.field('Amount')).toHaveAccessibleDescription(words);
      await form.field('Amount').blur();
      await expect(form.field('Amount')).toHaveValue(grouped);
    }
  });

  test('an edit inside a grouped amount is read as digits, and the caret stays where it was', async ({
    page,
    demo,
  }) => {
    const { form } = await openRequestForm(page, demo);
    await form.field('Amount').fill('2,00,000');
    for (const key of ['Backspace', 'ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'Backspace', '5'])
      await page.keyboard.press(key);
    await expect(form.field('Amount')).toHaveAccessibleDescription('20 thousand 500 rupees');
    await form.field('Amount').blur();
    await expect(form.field('Amount')).toHaveValue('20,500');
  });

  test('each error shows at its field, and goes when it is mended', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo);
    await expectAccessible(page);
    await form.button('Fee in a foreign currency').click();
    await form.field('Foreign amount').fill('1200');
    await form.submitButton.click();
    await expect(page.getByRole('alert')).toHaveText([
      'Enter an amount above zero',
      "Choose the fee's currency",
      'Choose what it is for',
      'Choose the date that you need it by',
      "Enter the payee's name",
      "Enter the payee's account or reference",
      'Tick the declaration to submit',
    ]);
    await expectAccessible(page);

    await form.field('Amount').fill('12,50');
    await form.field('Foreign amount').fill('lots');
    await form.date.fill(inDays(-1));
    await form.field('Payee name').fill('x'.repeat(201));
    await expect(form.field('Amount')).toHaveAccessibleDescription(
      'Enter the amount in rupees, such as 5,00,000',
    );
    await expect(form.field('Foreign amount')).toHaveAccessibleDescription(/^Enter the fee as a number/);
    await expect(form.date).toHaveAccessibleDescription(
      `${formatDay(inDays(-1))} Needed-by date must be today or later`,
    );
    await expect(form.field('Payee name')).toHaveAccessibleDescription('Use at most 200 characters');
    await form.field('Bank code').fill('SBIN123');
    await form.submitButton.click();
    await expect(form.field('Bank code')).toHaveAccessibleDescription(/^Enter an IFSC/);
    await form.field('Bank code').fill('');

    await form.button('Remove foreign fee').click();
    await form.fill();
    await form.declaration.check();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(form.text('changed on another device')).toBeHidden();
  });

  test('the same amount to the same payee as an open request draws a warning', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo, BORROWER);
    const warning = form.text('A request for ₹2,40,000 to Lakeshore University, Toronto is still open');
    await form.button(/^Pay Lakeshore University, Toronto again/).click();
    await form.field('Amount').fill('240000');
    await expect(warning).toBeVisible();
    await form.field('Amount').fill('240001');
    await expect(warning).toBeHidden();
  });

  test('the preview says when a loan shortened by a prepayment gets longer, and a hold stops Submit', async ({
    page,
    demo,
  }) => {
    await signIn(page, '10000007');
    const { items } = await (await demo.api('10000007')).get('/loans');
    const loan = items.find(({ loan_number }) => loan_number === 'EDU/4471/2024');
    // The demo's prepaid loan is fully drawn and not on hold, so the reply is changed on its way.
    const change = {
      sanctioned_amount: 21_00_000_00,
      available_limit: 1_00_000_00,
      draw_hold: 'Send your marks sheet',
    };
    const held = [{ ...loan, ...change }];
    await page.route(`${demo.url}/loans`, (route) =>
      route.fulfill({ json: { items: held, next_cursor: null } }),
    );
    await page.goto(`/app/request/new?loan=${loan.id}`);
    const form = requestForm(page);
    await form.field('Amount').fill('10,000');
    await expect(form.text(/^Your loan gets \d+ months longer$/)).toBeVisible();
    await expect(form.submitButton).toBeDisabled();
    await expect(form.text('The lender has put tranches on hold: Send your marks sheet')).toBeVisible();
  });

  test('an institution is offered its own purposes', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo, '20000001');
    await expect(page.getByRole('radiogroup', { name: 'Purpose' }).getByRole('radio')).toHaveText([
      'Project',
      'Receivables',
      'Other',
    ]);
    await expect(form.text(/^₹65,00,000$/)).toBeVisible();
  });

  test('nothing runs off a 320-wide screen with text at 200%', async ({ page, demo }) => {
    const { form } = await openRequestForm(page, demo, BORROWER);
    await form.fill('19,59,999.99');
    await form.button('Fee in a foreign currency').click();
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    const cutOff = await page
      .locator('div[dir=auto]:visible')
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) => text.getBoundingClientRect().right > 320 || text.scrollWidth > text.clientWidth + 1,
          )
          .map((text) => text.textContent),
      );
    expect(cutOff).toEqual([]);
    // Tabs and buttons give the screen back to the form.
    await expect(page.getByRole('tab', { name: 'Review' })).toBeHidden();
    await form.submitButton.scrollIntoViewIfNeeded();
    await expect(form.submitButton).toBeInViewport();
  });
});

test('a request with a 2 MB PDF is Submitted and reaches the staff queue', async ({ page, demo }) => {
  const { form, api } = await openRequestForm(page, demo);
  await form.fill();
  await form.field('Bank code').fill('sbin 0001234');
  await form.field('Payment reference').fill('Roll 114');
  await form.attach(await pdfFile('Fee invoice.pdf', 2 * 1024 * 1024));
  await expect(form.text('Uploaded, 2.0 MB')).toBeVisible();
  await expectAccessible(page);
  await form.submit();
  const id = await form.sentId();

  await expect(form.text(/^Submitted$/).first()).toBeVisible();
  expect(await api.get(`/tranches/${id}`)).toMatchObject({
    status: 'submitted',
    amount: 150_000_00,
    purpose: 'tuition',
    payee_type: 'institution',
    payee_name: 'Coastal Medical College',
    payee_account_ref: 'CMC-2027-114',
    payee_bank_code: 'SBIN0001234',
    payee_reference: 'Roll 114',
    needed_by: inDays(7),
    attachments: [{ file_name: 'Fee invoice.pdf', size_bytes: 2 * 1024 * 1024 }],
  });
  const queue = await (await demo.api(STAFF)).get('/staff/tranches?status=submitted');
  expect(queue.items).toContainEqual(expect.objectContaining({ id }));
});

test('a second tranche to the same payee, with an invoice, takes at most 10 taps', async ({ page, demo }) => {
  await signIn(page, BORROWER);
  const form = requestForm(page);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true),
  );

  await form.button('Request tranche').tap();
  await form.field('Amount').tap();
  await page.keyboard.type('350000');
  await form.choice('Tuition').tap();
  await form.choice('In 7 days').tap();
  await form.button(/^Pay Lakeshore University, Toronto again/).tap();
  await form.attach(await pdfFile('Invoice.pdf', 50_000));
  await form.submit();
  const id = await form.sentId();

  const inTheFilePicker = 1;
  expect(Number(await page.evaluate(() => sessionStorage.taps)) + inTheFilePicker).toBe(9);
  expect(await (await demo.api(BORROWER)).get(`/tranches/${id}`)).toMatchObject({
    status: 'submitted',
    amount: 350_000_00,
    payee_name: 'Lakeshore University, Toronto',
    payee_account_ref: 'LSU-STUDENT-448120',
    attachments: [{ file_name: 'Invoice.pdf' }],
  });
});

test('a foreign fee shows its estimate and fills the amount; with no rate the request still goes', async ({
  page,
  demo,
}) => {
  const { form, api } = await openRequestForm(page, demo);
  await form.fill();
  await form.button('Fee in a foreign currency').click();
  await form.choice('CAD').click();
  await form.field('Foreign amount').fill('12.500');
  await form.submit();
  await expect(form.field('Foreign amount')).toHaveAccessibleDescription('Choose which amount you mean');
  await form.button('I mean 12,500').click();
  await expect(form.text('The fee comes to about ₹7,68,750, and you are asking for ₹1,50,000')).toBeVisible();
  await expect(form.declaration).not.toBeChecked();

  await form.field('Foreign amount').fill('3,900.50');
  // 3,900.50 × 61.5
  await expect(form.text(/^₹2,39,880.75$/)).toBeVisible();
  await expect(form.text(`At ₹61.50 for 1 CAD, the rate on ${formatDay(inDays(0))}`)).toBeVisible();
  await form.button('Use as amount').click();
  await expect(form.field('Amount')).toHaveValue('2,39,880.75');
  await expect(form.text('The fee and the amount are far apart')).toBeHidden();

  await page.getByRole('radiogroup', { name: 'Fee currency' }).getByRole('radio', { name: 'Other' }).click();
  await Promise.all([
    page.waitForResponse('**/fx-rate?currency=CHF'),
    form.field('Currency code').fill('chf'),
  ]);
  await expect(form.text('Estimate in rupees')).toBeHidden();
  await form.submit();
  expect(await api.get(`/tranches/${await form.sentId()}`)).toMatchObject({
    status: 'submitted',
    amount: 239_880_75,
    fee_currency: 'CHF',
    fee_foreign_amount: '3900.5',
    fx_rate: null,
  });
});

test('the preview equals the real schedule after a payout today, whenever the money is needed', async ({
  page,
  demo,
}) => {
  const { form, api, loan } = await openRequestForm(page, demo);
  await form.fill('1,20,000');
  await form.date.fill(inDays(45));
  // 10.75% a year on ₹7,20,000 and on ₹6,00,000.
  await expect(form.text(/^₹6,450$/)).toBeVisible();
  await expect(form.text('₹5,375 without this tranche')).toHaveCount(2);
  const preview = await page.getByRole('heading', { name: 'With this tranche' }).locator('../..').innerText();
  expect(preview).toMatch(/Estimate[^]*Limit left\s+₹2,80,000/);
  await form.submit();

  const id = await form.sentId();
  const staff = await demo.api(STAFF);
  let { version } = await api.get(`/tranches/${id}`);
  for (const status of ['under_review', 'approved', 'disbursed']) {
    ({ version } = await staff.post(`/staff/tranches/${id}/status`, {
      status,
      version,
      utr: 'UTR1',
      disbursed_on: inDays(0),
    }));
  }
  const rows: { due_date: string; amount: number; principal: number }[] = (
    await api.get(`/loans/${loan.id}/instalments`)
  ).items;
  const [first, following] = rows.filter((row) => row.due_date > inDays(0));
  const emi = rows.find((row) => row.principal > 0)!;
  expect(preview).toContain(`to change, on ${formatDay(first!.due_date)}\n${formatRupees(first!.amount)}\n`);
  expect(preview).toContain(
    `Instalment from ${formatDay(following!.due_date)}\n${formatRupees(following!.amount)}\n`,
  );
  expect(preview).toContain(`Full EMI from ${formatDay(emi.due_date)}\n${formatRupees(emi.amount)}\n`);
});

test("the server's refusal of a limit that has just shrunk shows at the amount, until it is freed", async ({
  page,
  demo,
}) => {
  const { form, api, loan } = await openRequestForm(page, demo);
  await form.fill('3,00,000');
  await page.route(
    '**/tranches/*/submit',
    async (route) => {
      const fields = {
        amount: 200_000_00,
        purpose: 'living',
        payee_type: 'borrower',
        payee_name: 'Meera',
        payee_account_ref: '1',
        needed_by: inDays(3),
      };
      const { id, version } = await api.post(`/loans/${loan.id}/tranches`, fields);
      await api.post(`/tranches/${id}/submit`, { declaration: true, version });
      await route.continue();
    },
    { times: 1 },
  );
  await form.submit();
  await expect(form.field('Amount')).toHaveAccessibleDescription('Exceeds available limit of ₹2,00,000');

  const [{ id, version }] = (await api.get(`/loans/${loan.id}`)).open_requests;
  await api.post(`/tranches/${id}/cancel`, { version });
  await expect(form.field('Amount')).toHaveAccessibleDescription('3 lakh rupees');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await form.submit();
  expect(await api.get(`/tranches/${await form.sentId()}`)).toMatchObject({
    status: 'submitted',
    amount: 300_000_00,
  });
});
