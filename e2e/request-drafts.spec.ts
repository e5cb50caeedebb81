import type { Page, Route } from '@playwright/test';
import { type Demo, expect, expectAccessible, pdfFile, signIn, test } from './support';
import { inDays, MEERA, openRequestForm, requestForm } from './support/request-form';

const SUBMIT = '**/tranches/*/submit';
const dropReply = (route: Route) => route.fetch().then(() => route.abort());
const drafts = (page: Page) => page.getByRole('button', { name: /^Delete draft: / });

test('a form that is opened and left untouched leaves no draft', async ({ page, demo }) => {
  const { form, loan, requests } = await openRequestForm(page, demo);
  await form.field('Amount').click();
  await form.button('Close').click();
  await page.goto(`/app/loans/${loan.id}?tab=tranches`);
  await expect(form.text('No requests yet')).toBeVisible();
  await expect(drafts(page)).toHaveCount(0);
  expect(await requests()).toEqual([]);
});

test('a reload in mid-form keeps every key and the file that had not gone yet', async ({ page, demo }) => {
  const { form, api, requests } = await openRequestForm(page, demo);
  await page.route('**/attachments', (route) => route.abort(), { times: 1 });
  await form.fill();
  await form.attach(await pdfFile('Invoice.pdf', 300_000));
  await expect(form.text('The upload did not finish')).toBeVisible();
  await form.field('Payee name').pressSequentially('The ');
  const typed = await form.field('Payee name').inputValue();
  await page.reload();

  await expect(form.field('Payee name')).toHaveValue(typed);
  await expect(form.field('Amount')).toHaveValue('1,50,000');
  await expect(form.choice('Tuition')).toBeChecked();
  await expect(form.date).toHaveValue(inDays(7));
  await form.submit();
  expect(await api.get(`/tranches/${await form.sentId()}`)).toMatchObject({
    payee_name: typed.trim(),
    attachments: [{ size_bytes: 300_000 }],
  });
  expect(await requests()).toHaveLength(1);
});

test('what she types reaches the server by itself, and is there in a new tab', async ({
  page,
  demo,
  newPage,
}) => {
  const { form, loan, requests } = await openRequestForm(page, demo);
  await form.field('Amount').fill('1,20,000');
  await expect.poll(requests).toMatchObject([{ status: 'draft', amount: 120_000_00 }]);
  await form.fill('1,50,000');
  await expect.poll(requests).toMatchObject([{ amount: 150_000_00, payee_account_ref: 'CMC-2027-114' }]);
  await page.close();

  const next = await newPage();
  await signIn(next, MEERA);
  await next.goto(`/app/loans/${loan.id}?tab=tranches`);
  await requestForm(next)
    .button(/^₹1,50,000 Coastal Medical College/)
    .click();
  await expect(requestForm(next).field('Payee account reference')).toHaveValue('CMC-2027-114');
});

test('a Submit that fails after the form was closed is reported, and goes at the next tap', async ({
  page,
  demo,
}) => {
  const { form, requests } = await openRequestForm(page, demo);
  await form.fill('150000');
  const held = new Promise<Route>((hold) => page.route(SUBMIT, hold, { times: 1 }));
  await form.submit();
  const route = await held;
  await form.button('Close').click();
  await route.fulfill({ status: 500, json: { code: 'server_error', message: 'Something went wrong' } });
  await expect(page.getByRole('dialog', { name: 'Not submitted' })).toBeVisible();
  await form.button('Open draft').click();

  // Submitted with the amount still in focus, so that it is regrouped just after the tap.
  await form.declaration.check();
  await form.field('Amount').fill('150000');
  await form.submitButton.dispatchEvent('click');
  const id = await form.sentId();
  expect(await requests()).toMatchObject([{ id, status: 'submitted', amount: 150_000_00 }]);
});

test('offline, a draft saves, opens and takes a file, and is sent only by a tap', async ({
  page,
  demo,
  context,
}) => {
  const { form, requests } = await openRequestForm(page, demo);
  await context.setOffline(true);
  await form.fill();
  await form.attach(await pdfFile('Invoice.pdf', 20_000));
  await expect(form.text('Saved. It uploads when you are online.')).toBeVisible();
  await expect(form.text(/^You are offline$/)).toBeVisible();
  await expect(form.submitButton).toBeDisabled();
  await form.button('Save draft').click();

  await expect(drafts(page)).toHaveCount(1);
  await expectAccessible(page);
  await form.button(/^₹1,50,000/).click();
  await form.declaration.check();
  await context.setOffline(false);
  await expect(form.text(/^Uploaded/)).toBeVisible();
  expect(await requests()).toMatchObject([{ status: 'draft' }]);
  await form.submit();
  await form.sentId();
  await form.button('Back').click();
  await expect(form.text('In progress')).toBeVisible();
  await expect(drafts(page)).toHaveCount(0);
});

test('a draft deleted offline leaves the server once the phone is back', async ({ page, demo, context }) => {
  const { form, requests } = await openRequestForm(page, demo);
  await form.fill();
  await form.attach(await pdfFile('Invoice.pdf', 20_000));
  await expect(form.text(/^Uploaded/)).toBeVisible();
  await form.button('Save draft').click();
  await expect(drafts(page)).toHaveCount(1);

  await context.setOffline(true);
  await drafts(page).click();
  await form.button('Delete draft').click();
  await expect(drafts(page)).toHaveCount(0);
  expect(await requests()).toHaveLength(1);
  await context.setOffline(false);
  await expect.poll(requests).toEqual([]);
});

test("a submit's reply is dropped: the app finds out, and there is one request", async ({ page, demo }) => {
  const { form, requests } = await openRequestForm(page, demo);
  await page.route(SUBMIT, dropReply);
  await form.fill();
  await form.submit();
  const id = await form.sentId();
  expect(await requests()).toMatchObject([{ id, status: 'submitted' }]);
});

test('a submit that cannot be confirmed says so, and is settled after a reload without a tap', async ({
  page,
  demo,
}) => {
  const { form, requests } = await openRequestForm(page, demo);
  await page.route(SUBMIT, dropReply);
  await page.route(/\/tranches\/[\w-]+$/, (route) => route.abort());
  await form.fill();
  await form.submit();
  await expect(form.text('We could not confirm that your request arrived')).toBeVisible();
  // The app is left first, or it might settle the submit just before the reload.
  const address = page.url();
  await page.goto('/health');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(address);
  expect(await requests()).toMatchObject([{ id: await form.sentId(), status: 'submitted' }]);
});

test('a submit that never arrived stays a draft until the next tap, edits included', async ({
  page,
  demo,
}) => {
  const { form, requests } = await openRequestForm(page, demo);
  await page.route('**/loans/*/tranches', (route) =>
    route.request().method() === 'POST' ? dropReply(route) : route.continue(),
  );
  await form.fill();
  await form.submit();
  await expect(form.text('Not submitted')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(SUBMIT, (route) => route.abort());
  await form.field('Amount').fill('1,60,000');
  await form.submit();
  await expect.poll(requests).toMatchObject([{ status: 'draft', amount: 160_000_00 }]);
  await expect(form.text('Not submitted')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await form.submit();
  const id = await form.sentId();
  expect(await requests()).toMatchObject([{ id, status: 'submitted', amount: 160_000_00 }]);
});

async function openRohans(page: Page, demo: Demo, status: 'draft' | 'returned') {
  await signIn(page, '10000005');
  const api = await demo.api('10000005');
  const [loan] = (await api.get('/loans')).items;
  const request = (await api.get(`/loans/${loan.id}/tranches`)).items.find(
    (each: { status: string }) => each.status === status,
  );
  const form = requestForm(page);
  await page.goto(status === 'draft' ? `/app/loans/${loan.id}?tab=tranches` : `/app/tranche/${request.id}`);
  await form.button(status === 'draft' ? /^₹60,000/ : 'Edit and resubmit').click();
  await expect(form.field('Payee name')).toHaveValue('Deccan Institute of Technology');
  return { form, api, request, read: () => api.get(`/tranches/${request.id}`) };
}

test("a Returned request's edits, files and answer take effect together at Resubmit", async ({
  page,
  demo,
}) => {
  const { form, api, request, read } = await openRohans(page, demo, 'returned');
  await expect(form.text(/^Please attach this semester's fee invoice.$/)).toBeInViewport();
  await expectAccessible(page);
  const body = new FormData();
  body.append('file', new Blob([(await pdfFile('', 10_000)).buffer]), 'Semester 3.pdf');
  await api.post(`/tranches/${request.id}/attachments`, body);
  await page.reload();
  const before = await read();

  await form.field('Amount').fill('2,80,000');
  await form.field('Your answer to the lender').fill('The new invoice is attached.');
  await form.button('Remove Semester 3.pdf').click();
  await form.attach(await pdfFile('Semester 4.pdf', 20_000));
  await page.route(SUBMIT, (route) => route.abort());
  await form.submit();
  await expect(form.text('Not submitted')).toBeVisible();
  expect(await read()).toEqual(before);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await form.submit();
  expect(await form.sentId()).toBe(request.id);
  const resubmitted = await read();
  expect(resubmitted).toMatchObject({
    status: 'submitted',
    amount: 280_000_00,
    attachments: [{ file_name: 'Semester 4.pdf' }],
  });
  expect(resubmitted.events.at(-1).note).toBe('The new invoice is attached.');
});

test('when the co-applicant resubmits first, she is told that her changes were not sent', async ({
  page,
  demo,
}) => {
  const { form, request, read } = await openRohans(page, demo, 'returned');
  await form.field('Amount').fill('2,80,000');
  await (
    await demo.api('10000004')
  ).post(`/tranches/${request.id}/submit`, { declaration: true, version: request.version });
  await expect(form.text('This request has already been sent')).toBeVisible();
  await expect(form.submitButton).toBeHidden();
  await form.button('View request').click();
  expect(await form.sentId()).toBe(request.id);
  expect(await read()).toMatchObject({ status: 'submitted', amount: 275_000_00 });
});

test('a draft from another device opens, and a payee changed there is shown before it is sent', async ({
  page,
  demo,
}) => {
  const { form, api, request, read } = await openRohans(page, demo, 'draft');
  await form.field('Amount').fill('65,000');
  await expect.poll(read).toMatchObject({ amount: 65_000_00 });
  await form.declaration.check();
  await api.put(`/tranches/${request.id}`, {
    payee_account_ref: 'HOSTEL-77',
    version: (await read()).version,
  });
  await form.submitButton.click();
  await expect(form.text('This request was changed on another device')).toBeVisible();
  await expect(form.field('Payee account reference')).toHaveValue('HOSTEL-77');
  await expect(form.declaration).not.toBeChecked();
  expect(await read()).toMatchObject({ status: 'draft' });

  await form.submit();
  await form.sentId();
  expect(await read()).toMatchObject({
    status: 'submitted',
    amount: 65_000_00,
    payee_account_ref: 'HOSTEL-77',
  });
});

test('a draft whose copy was deleted on another device is sent afresh, file and all', async ({
  page,
  demo,
}) => {
  const { form, api, requests } = await openRequestForm(page, demo);
  await form.fill();
  await form.attach(await pdfFile('Invoice.pdf', 20_000));
  await expect(form.text(/^Uploaded/)).toBeVisible();
  await api.delete(`/tranches/${(await requests())[0].id}`);
  await page.reload();
  await expect.poll(requests).toHaveLength(1);
  await form.submit();
  expect(await api.get(`/tranches/${await form.sentId()}`)).toMatchObject({
    status: 'submitted',
    attachments: [{ file_name: 'Invoice.pdf' }],
  });
});
