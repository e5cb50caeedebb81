import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import { DEMO_CODE, expect, expectAccessible, pdfFile, test } from './support';
import { MEERA, openRequestForm } from './support/request-form';

const UPLOADS = '**/tranches/*/attachments';
const MEGABYTE = 1024 * 1024;

function countUploads(page: Page) {
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/attachments') && uploads.push(request.url()));
  return uploads;
}

test('with the camera denied, the app explains and offers the file picker, and the request goes', async ({
  page,
  demo,
}) => {
  const { form, api } = await openRequestForm(page, demo);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await form.fill();
  await form.button('Camera').click();
  await expect(form.text('Camera access is off')).toBeVisible();
  await expectAccessible(page);
  await form.attach(await pdfFile('Invoice.pdf', 20_000), 'Choose a file');
  await expect(form.text('Camera access is off')).toBeHidden();
  await form.submit();
  expect(await api.get(`/tranches/${await form.sentId()}`)).toMatchObject({
    status: 'submitted',
    attachments: [{ file_name: 'Invoice.pdf' }],
  });
});

test("a photo from the browser's camera is attached, also by a double tap", async ({ page, demo }) => {
  const { form } = await openRequestForm(page, demo);
  await page.evaluate(() => {
    const scene = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    setInterval(() => scene.getContext('2d')!.fillRect(0, 0, 600, 800), 100);
    navigator.mediaDevices.getUserMedia = async () => scene.captureStream();
  });
  await form.button('Camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await expectAccessible(page);
  await expect(form.button('Take photo')).toBeEnabled();
  // Timed in the page, where a busy machine cannot stretch it. Save draft lies under this part of the shutter.
  await form.button('Take photo').evaluate(async (shutter) => {
    const { x, y, width, height } = shutter.getBoundingClientRect();
    const tap = () => (document.elementFromPoint(x + width / 4, y + height / 2) as HTMLElement).click();
    tap();
    await new Promise((resolve) => setTimeout(resolve, 400));
    tap();
  });
  await expect(form.button(/^Photo 1.jpg Uploaded/)).toBeVisible();
  await expect(page).toHaveURL(/\/request\//);
});

test('a wrong type, an empty file, one over 10 MB and a sixth are each refused before any upload', async ({
  page,
  demo,
}) => {
  const { form } = await openRequestForm(page, demo);
  const uploads = countUploads(page);
  await form.attach([
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('fees') },
    { name: 'blank.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) },
    await pdfFile('scan.pdf', 10 * MEGABYTE + 1),
    { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
  ]);
  await expect(page.getByRole('alert')).toHaveText([
    /notes.txt was not attached.*Only PDF, JPG and PNG files can be attached/,
    /blank.pdf was not attached.*This file is empty/,
    /scan.pdf was not attached.*This file is over 10 MB/,
    /torn.jpg was not attached.*This photo could not be read/,
  ]);
  expect(uploads).toEqual([]);

  const sizes = [10 * MEGABYTE, 2000, 3000, 4000, 5000, 6000];
  await form.attach(await Promise.all(sizes.map((size, index) => pdfFile(`page ${index + 1}.pdf`, size))));
  await expect(page.getByRole('alert')).toHaveText([/page 6.pdf was not attached.*at most 5 attachments/]);
  await expect(form.text(/^Uploaded/)).toHaveCount(5);
  expect(uploads).toHaveLength(5);
  await form.button('Camera').click();
  await expect(page.getByRole('alert')).toHaveText(['A request can have at most 5 attachments']);
});

test('a file that only looks like a PDF or needs a password is refused, and holds Submit until removed', async ({
  page,
  demo,
}) => {
  const { form } = await openRequestForm(page, demo);
  await form.attach({
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('<html></html>'),
  });
  await expect(form.text('Only PDF, JPG and PNG files can be attached')).toBeVisible();
  await expect(form.button('Retry invoice.pdf')).toBeHidden();
  await expect(form.submitButton).toBeDisabled();
  await form.button('Remove invoice.pdf').click();

  const locked = new PDFDocument({ userPassword: 'secret' });
  locked.end();
  await form.attach({ name: 'locked.pdf', mimeType: 'application/pdf', buffer: await buffer(locked) });
  await expect(form.text(/^This PDF needs a password/)).toBeVisible();
  await form.button('Remove locked.pdf').click();
  await expect(form.submitButton).toBeEnabled();
});

test('a large photo goes as a smaller JPEG, and can be previewed', async ({ page, demo }) => {
  const { form, api, requests } = await openRequestForm(page, demo);
  const png = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    canvas.getContext('2d')!.fillText('Fee invoice', 100, 100);
    return canvas.toDataURL().split(',')[1]!;
  });
  await form.attach(
    { name: 'IMG_1.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') },
    'Photos',
  );
  await expect(form.text(/^Uploaded/)).toBeVisible();
  const { attachments } = await api.get(`/tranches/${(await requests())[0].id}`);
  expect(attachments).toMatchObject([{ file_name: 'IMG_1.jpg', mime: 'image/jpeg' }]);
  const row = form.button(/^IMG_1.jpg/);
  await expect(row.locator('img')).toHaveJSProperty('naturalHeight', 2200);
  await row.click();
  await expect(page.getByRole('img', { name: 'IMG_1.jpg' })).toBeVisible();
});

/** A relay to the demo that hangs up on both ends once it has carried this many bytes. */
async function lineThatDrops(demoUrl: string, afterBytes: number) {
  const relay = createServer((phone) => {
    const server = connect(Number(new URL(demoUrl).port), '127.0.0.1');
    const hangUp = () => [phone, server].forEach((end) => end.destroy());
    phone.on('data', () => phone.bytesRead > afterBytes && hangUp()).on('error', hangUp);
    phone.pipe(server).on('error', hangUp).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
}

test('with the connection cut in mid-upload, Submit waits, and a slow retry finishes', async ({
  page,
  demo,
  context,
}) => {
  const { form, api, requests } = await openRequestForm(page, demo);
  await form.fill();
  const line = await lineThatDrops(demo.url, 300_000);
  await page.route(
    UPLOADS,
    (route) => route.continue({ url: route.request().url().replace(demo.url, line) }),
    { times: 1 },
  );
  await form.attach(await pdfFile('Invoice.pdf', 1.5 * MEGABYTE));
  await expect(form.text('The upload did not finish')).toBeVisible();
  await expect(form.submitButton).toBeDisabled();
  expect((await api.get(`/tranches/${(await requests())[0].id}`)).attachments).toEqual([]);

  // At this speed it outlasts the 10 s that an ordinary call is given.
  const network = await context.newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 120_000,
  });
  await form.button('Retry Invoice.pdf').click();
  await expect(form.text(/^Uploading, [1-9]\d?%/)).toBeVisible();
  await expect(form.submitButton).toBeDisabled();
  await expect(form.text('Uploaded, 1.5 MB')).toBeVisible({ timeout: 45_000 });
  await form.submit();
  expect((await api.get(`/tranches/${await form.sentId()}`)).attachments).toHaveLength(1);
});

test.describe("an upload's reply is lost", () => {
  test.beforeEach(({ page }) =>
    // The browser's own request goes through, since a test's copy of it would lack the file.
    page.addInitScript(() => {
      const send = XMLHttpRequest.prototype.send;
      XMLHttpRequest.prototype.send = function (body) {
        if (body instanceof FormData && !sessionStorage.replyLost) {
          this.onloadend = () => {
            sessionStorage.replyLost = this.status;
            this.onerror?.(new ProgressEvent('error'));
          };
        }
        send.call(this, body);
      };
    }),
  );

  test('Retry makes one attachment, not two', async ({ page, demo }) => {
    const { form, api, requests } = await openRequestForm(page, demo);
    await form.fill();
    await form.attach(await pdfFile('Invoice.pdf', 20_000));
    await expect(form.text('The upload did not finish')).toBeVisible();
    await expect(form.submitButton).toBeDisabled();
    expect((await api.get(`/tranches/${(await requests())[0].id}`)).attachments).toHaveLength(1);
    await form.button('Retry Invoice.pdf').click();
    await form.submit();
    expect((await api.get(`/tranches/${await form.sentId()}`)).attachments).toHaveLength(1);
  });

  test('Remove takes it off the server too', async ({ page, demo }) => {
    const { form, api } = await openRequestForm(page, demo);
    await form.fill();
    await form.attach(await pdfFile('Wrong.pdf', 20_000));
    await expect(form.text('The upload did not finish')).toBeVisible();
    await form.button('Remove Wrong.pdf').click();
    await form.submit();
    expect((await api.get(`/tranches/${await form.sentId()}`)).attachments).toEqual([]);
  });
});

test('a 401 in mid-upload leads to Sign-in, then back to the draft with its file', async ({ page, demo }) => {
  const { form, api } = await openRequestForm(page, demo);
  await form.fill();
  await page.route(UPLOADS, (route) => api.post('/auth/logout', {}).then(() => route.continue()), {
    times: 1,
  });
  await form.attach(await pdfFile('Invoice.pdf', 200_000));

  await form.field('Customer ID, mobile or e-mail').fill(MEERA);
  // A customer is sent one code in 30 s.
  await expect(async () => {
    await form.button('Send code').click();
    await expect(form.field('6-digit code')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 50_000 });
  await form.field('6-digit code').fill(DEMO_CODE);

  await expect(form.field('Amount')).toHaveValue('1,50,000');
  await expect(form.text(/^Uploaded/)).toBeVisible();
  await form.submit();
  await form.sentId();
  await expect(form.text('Invoice.pdf')).toHaveCount(1);
});
