import { inRupees, RUPEE, type Paise } from './money';

/** What most banks let one account send by UPI in a day. */
export const USUAL_UPI_LIMIT = inRupees(1_00_000);

interface UpiPayment {
  upiId: string;
  payeeName: string;
  amount: Paise;
  note: string;
}

/** A link that opens a UPI app with the payment filled in, in the form of NPCI's linking specification. */
export function upiLink({ upiId, payeeName, amount, note }: UpiPayment): string {
  const rupees = `${Math.floor(amount / RUPEE)}.${String(amount % RUPEE).padStart(2, '0')}`;
  // The ID keeps its @, as on every printed UPI code.
  const payee = upiId.split('@').map(encodeURIComponent).join('@');
  return `upi://pay?pa=${payee}&pn=${encodeURIComponent(payeeName)}&am=${rupees}&cu=INR&tn=${encodeURIComponent(note)}`;
}
