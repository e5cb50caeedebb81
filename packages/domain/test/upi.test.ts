import { expect, test } from 'vitest';
import { upiLink } from '../src';

test('a UPI link has the amount to the paisa, and text in it stays text', () => {
  const payment = { upiId: 'fees.in@bank', payeeName: 'Rao & Sons', amount: 1_03_103_05, note: 'EDU/1&am=1' };
  expect(upiLink(payment)).toBe(
    'upi://pay?pa=fees.in@bank&pn=Rao%20%26%20Sons&am=103103.05&cu=INR&tn=EDU%2F1%26am%3D1',
  );
});
