import { expect, expectAccessible, test } from './support';

test.use({ readOnly: true });
test.beforeEach(({ page }) => page.goto('/app/emi'));

const field = (page, name) => page.getByRole('textbox', { name });
const result = (page) => page.getByRole('region', { name: 'Result' });

async function enter(page, principal, rate, months) {
  await field(page, 'Principal').fill(principal);
  await field(page, 'Annual rate').fill(rate);
  await field(page, 'Tenure').fill(months);
}

const expectQuote = (page, emi, interest, total) =>
  expect(result(page)).toHaveText(`Monthly EMI${emi}Total interest${interest}Total repayment${total}`);

test('20,00,000 at 12% for 120 months gives EMI 28,694, interest 14,43,280 and total 34,43,280', async ({
  page,
}) => {
  // The screen opens on these very figures, so empty it first.
  await enter(page, '', '', '');
  await expectQuote(page, '—', '—', '—');

  await enter(page, '20,00,000', '12', '120');
  await expectQuote(page, '₹28,694', '₹14,43,280', '₹34,43,280');
  await expectAccessible(page);

  // A tenth of it: the commas that the app put there do not make it unreadable.
  const principal = field(page, 'Principal');
  await principal.focus();
  // The field selects its text a moment after it takes the focus.
  await expect(principal).toHaveJSProperty('selectionStart', 0);
  await principal.press('End');
  await principal.press('Backspace');
  await expectQuote(page, '₹2,869', '₹1,44,280', '₹3,44,280');
});

test('both ends of the limits are calculated, and the principal is grouped', async ({ page }) => {
  await enter(page, '10000', '10', '1');
  await expectQuote(page, '₹10,083', '₹83', '₹10,083');

  await enter(page, '100000000', '25', '204');
  await expectQuote(page, '₹21,14,846', '₹33,14,28,584', '₹43,14,28,584');
  await expect(field(page, 'Principal')).toHaveValue('10,00,00,000');
});

const refusals = [
  ['Principal', ['9999', '100000001', 'two lakh'], 'Enter an amount from ₹10,000 to ₹10,00,00,000'],
  ['Annual rate', ['9.99', '25.01'], 'Enter a rate from 10% to 25%'],
  ['Tenure', ['0', '205', '12.5'], 'Enter whole months from 1 to 204'],
];

for (const [name, values, message] of refusals) {
  test(`${name} outside its limits names the range and leaves no stale figure`, async ({ page }) => {
    const input = field(page, name);
    const valid = await input.inputValue();
    for (const value of values) {
      await input.fill(valid);
      await expect(page.getByRole('alert')).toBeHidden();
      await input.fill(value);
      await expect(input).toHaveAccessibleDescription(message);
      await expectQuote(page, '—', '—', '—');
    }
    await expectAccessible(page);
  });
}

test('the largest figures stay whole on a 320-wide screen with text at 200%', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await enter(page, '100000000', '25', '204');

  const total = result(page).getByText('₹43,14,28,584');
  await expect(total).toHaveCSS('font-size', '30px');
  const lines = await total.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(({ right }) => right);
  });
  expect(lines).toHaveLength(1);
  expect(lines[0]).toBeLessThan(320);
});

test('Back leads to Welcome when the calculator was opened by a link', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/app\/welcome$/);
});
