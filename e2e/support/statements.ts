import type { Api } from './api';
import { makePdf } from './pdf';

/** Publishes a one-page PDF that reads "Fee invoice" as the loan's statement for April 2025 to March 2026. */
export async function publishStatement(staff: Api, loanId: string) {
  const form = new FormData();
  form.append('loan_id', loanId);
  form.append('period_from', '2025-04-01');
  form.append('period_to', '2026-03-31');
  form.append('file', new Blob([await makePdf(5000)], { type: 'application/pdf' }), 'statement.pdf');
  return staff.post('/staff/documents', form);
}
