import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { STAFF } from '../../../e2e/support/sessions';
import { BORROWER, openAppAs, press, withDemo } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const demo = withDemo();

test('a decision reaches the open timeline by itself, and the UTR is copied', async () => {
  const staff = await demo.api(STAFF);
  const [loan] = (await (await demo.api(BORROWER)).get('/loans')).items;
  const [{ id, version }] = loan.open_requests;
  await openAppAs(demo, BORROWER, `/loans/${loan.id}?tab=tranches`);
  await press(/^Accommodation, 2 lakh 40 thousand rupees, Under review/);
  await screen.findByText('Waiting for the lender');
  screen.getByText('Next: the lender decides');

  const move = (body) => staff.post(`/staff/tranches/${id}/status`, body);
  await move({ status: 'approved', version });
  await screen.findByText('Next: the money goes to the payee');
  await move({ status: 'disbursed', version: version + 1, utr: 'WIRE-42', disbursed_on: loan.as_of });
  await press('Copy UTR');
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('WIRE-42');
});

test('staff start a review, and cannot return a request without a remark', async () => {
  await openAppAs(demo, STAFF, '/queue');
  await press(/25 lakh rupees, Submitted/);
  await press('Start review');
  await press('Return');
  await press('Return request');
  await screen.findByText('A remark is required to return a request');

  fireEvent.changeText(screen.getByLabelText('Remark'), 'Attach the fee ledger.');
  await press('Return request');
  await screen.findByText('Attach the fee ledger.');
  const { items } = await (await demo.api(STAFF)).get('/staff/tranches?status=returned');
  expect(items).toContainEqual(
    expect.objectContaining({ amount: 25_00_000_00, remark: 'Attach the fee ledger.' }),
  );
});
