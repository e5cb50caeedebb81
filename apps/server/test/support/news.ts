import type { NewAlert } from '../../src/modules/alerts/raise';

/** An alert about a request that also goes by mail and SMS. */
export const alertWithNews = (customerId: string, loanId: string, subject: string, more = {}): NewAlert => ({
  to: [customerId],
  loan_id: loanId,
  ref_id: loanId,
  kind: 'tranche_status',
  title: subject,
  body: 'For the inbox alone',
  news: { subject, text: 'Open the app to see what to do.' },
  ...more,
});
