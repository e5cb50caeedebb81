import { expect, onTestFinished, test } from 'vitest';
import { startApp } from './support/app';
import { requestAt } from './support/requests';

test("alerts tell apart a parent's two loans whose numbers end alike, and show no more of a stranger's", async () => {
  const app = await startApp();
  onTestFinished(() => app.stop());
  const staff = await app.newUser({ role: 'staff' });
  const [parent, child, stranger] = [await app.newUser(), await app.newUser(), await app.newUser()];
  const loanIds = [
    await app.addLoan(child, {}, { loan_number: 'EDU/4471/2024', co_applicant_id: parent.id }),
    await app.addLoan(parent, {}, { loan_number: 'EDU/9902/2024' }),
    await app.addLoan(stranger, {}, { loan_number: 'EDU/1234/2024' }),
  ];
  for (const loan_id of loanIds) {
    await staff.post('/staff/account-events', {
      loan_id,
      kind: 'charge',
      amount: 590_00,
      date: '2027-01-06',
    });
  }
  await requestAt(child, staff, loanIds[0], []);

  const endings = async (reader) =>
    (await reader.get('/alerts')).body.items.map(({ body }) => /loan ending (\S+)\./.exec(body)[1]);
  expect(await endings(parent)).toEqual(['4471/2024', '9902/2024', '4471/2024']);
  expect(await endings(stranger)).toEqual(['2024']);
});
