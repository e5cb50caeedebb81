import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FIELDS, multipart, PDF, startApp } from './support/app';
import { loanOf, postEvent, requestAt } from './support/requests';

const PUBLIC = [
  'GET /health',
  'GET /about',
  'POST /auth/identify',
  'POST /auth/verify',
  'POST /devices/check-in',
];
const PERIOD = { period_from: '2027-01-01', period_to: '2027-01-06' };

/** Every route that is given an id: whose id it is, and a body that would be valid from the right caller. */
const BY_ID = {
  'GET /loans/{id}': ['loan'],
  'GET /loans/{id}/instalments': ['loan'],
  'GET /loans/{id}/changes': ['loan'],
  'GET /loans/{id}/account-events': ['loan'],
  'GET /loans/{id}/payees': ['loan'],
  'GET /loans/{id}/tranches': ['loan'],
  'POST /loans/{id}/tranches': ['loan', () => FIELDS],
  'GET /loans/{id}/documents': ['loan'],
  'POST /loans/{id}/documents': ['loan', () => ({ kind: 'amortisation' })],
  'GET /documents/{id}/file': ['document'],
  'GET /tranches/{id}': ['request'],
  'GET /tranches/{id}/events': ['request'],
  'PUT /tranches/{id}': ['request', () => ({ amount: 1, version: 4 })],
  'DELETE /tranches/{id}': ['request'],
  'POST /tranches/{id}/submit': ['request', () => ({ declaration: true, version: 4 })],
  'POST /tranches/{id}/cancel': ['request', () => ({ version: 4 })],
  'POST /tranches/{id}/dismiss': ['request'],
  'POST /tranches/{id}/attachments': ['request', () => multipart(PDF)],
  'GET /attachments/{id}/file': ['attachment'],
  'DELETE /attachments/{id}': ['attachment'],
  'DELETE /devices/{id}': ['device'],
  'POST /staff/tranches/{id}/proof': ['request', () => multipart(PDF)],
  'DELETE /staff/documents/{id}': ['document'],
  'DELETE /staff/proofs/{id}': ['attachment'],
  'POST /staff/tranches/{id}/status': ['request', () => ({ status: 'approved', version: 4 })],
};

let app, owner, stranger, staff, ids, routes;
beforeAll(async () => {
  app = await startApp();
  [owner, stranger, staff] = [await app.newUser(), await app.newUser(), await app.newUser({ role: 'staff' })];
  await app.addLoan(stranger);
  const loan = await app.addLoan(owner);
  await postEvent(staff, loan, 'disbursement', '2027-01-05', 1000);
  const request = (await requestAt(owner, staff, loan, ['under_review', 'returned'])).id;
  ids = {
    loan,
    request,
    attachment: (await owner.post(`/tranches/${request}/attachments`, multipart(PDF))).body.id,
    document: (await staff.post('/staff/documents', multipart(PDF, 'a.pdf', { loan_id: loan, ...PERIOD })))
      .body.id,
    device: (await owner.get('/devices')).body.items[0].id,
  };
  const { paths } = (await app.visitor.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
});
afterAll(() => app.stop());

function call(who, route, id = ids[BY_ID[route]?.[0]]) {
  const [method, path] = route.split(' ');
  return who[method.toLowerCase()](path.replace('{id}', id), BY_ID[route]?.[1]?.());
}

test('this file knows every route that takes an id', () => {
  expect(routes.filter((route) => route.includes('{')).sort()).toEqual(Object.keys(BY_ID).sort());
});

test('signed out, every route but the public ones answers 401', async () => {
  for (const route of routes.filter((each) => !PUBLIC.includes(each))) {
    expect((await call(app.visitor, route)).status, route).toBe(401);
  }
});

test('a borrower gets 403 from every staff route', async () => {
  const staffRoutes = routes.filter((route) => route.includes(' /staff/'));
  expect(staffRoutes.length).toBeGreaterThanOrEqual(9);
  for (const route of staffRoutes) expect((await call(owner, route)).status, route).toBe(403);
});

test("another customer's row answers exactly as one that does not exist, and does not change", async () => {
  const state = async () => [
    await loanOf(owner, ids.loan),
    (await owner.get(`/tranches/${ids.request}`)).body,
  ];
  const before = await state();
  for (const route of Object.keys(BY_ID).filter((each) => !each.includes(' /staff/'))) {
    const theirs = await call(stranger, route);
    expect(theirs.status, route).toBe(404);
    for (const id of [randomUUID(), 'not-an-id'])
      expect((await call(stranger, route, id)).body, route).toEqual(theirs.body);
    if (route.startsWith('GET'))
      expect(await call(owner, route), route).toMatchObject({
        status: 200,
        headers: { 'cache-control': 'no-store' },
      });
  }
  expect(await state()).toEqual(before);
  for (const list of ['/loans', '/alerts', '/devices', '/live?cursor=0.0']) {
    expect(JSON.stringify((await stranger.get(list)).body)).not.toMatch(
      new RegExp(`${ids.loan}|${owner.id}`),
    );
  }
});

test('staff can read a loan but cannot act as its borrower', async () => {
  for (const route of Object.keys(BY_ID).filter(
    (each) => /tranches|attachments/.test(each) && !each.includes(' /staff/'),
  )) {
    expect((await call(staff, route)).status, route).toBe(route.startsWith('GET') ? 200 : 403);
  }
});

test('staff cannot decide, post or publish on a loan that they are party to', async () => {
  const loan = await app.addLoan(owner, {}, { co_applicant_id: staff.id });
  const request = await requestAt(owner, staff, loan, []);
  const replies = [
    await staff.post(`/staff/tranches/${request.id}/status`, {
      status: 'under_review',
      version: request.version,
    }),
    await staff.post(`/staff/tranches/${request.id}/proof`, multipart(PDF)),
    await postEvent(staff, loan, 'credit', '2027-01-06', 1),
    await staff.post('/staff/documents', multipart(PDF, 'a.pdf', { loan_id: loan, ...PERIOD })),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403, 403]);
});

test.each([
  ['broken JSON', '{"amount":', 'application/json', 422],
  ['a list', '[]', 'application/json', 422],
  ['deep nesting', `{"amount":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 'application/json', 422],
  ['a body over 64 KB', JSON.stringify({ payee_name: 'x'.repeat(70_000) }), 'application/json', 413],
  ['a form', 'amount=1', 'application/x-www-form-urlencoded', 415],
])('%s gets a refusal with a message', async (_, body, type, status) => {
  const reply = await owner.post(`/loans/${ids.loan}/tranches`, body, { 'content-type': type });
  expect(reply).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.stringMatching(/JSON|large|paise/) },
  });
});
