import { formatDay, formatPeriod, formatRupees } from '@edloan/domain';
import type { PrintJob } from '../print-job';
import { writeAmortisation } from './amortisation';
import { facts, INK, notes, paragraph, printPages } from './paper';
import { writeStatement } from './statement';

export function print(job: PrintJob): Promise<Buffer> {
  const { about, loan, period, at } = job;
  const title = period ? 'Account statement' : 'Amortisation schedule';
  const madeOn = formatDay(loan.as_of);
  const footer = `${title} · loan ${loan.loan_number} · made on ${madeOn}${about.demo ? ' · sample data' : ''}`;

  return printPages({ title, author: about.lender_name, footer, at }, (paper) => {
    paragraph(paper, about.lender_name, { size: 11, bold: true, colour: INK.muted }, 0);
    paragraph(paper, title, { size: 20, bold: true, colour: INK.navy }, 0);
    paragraph(paper, period ? formatPeriod(period) : `As of ${madeOn}`, { size: 11 }, 12);
    facts(paper, [
      ['Borrower', loan.borrower_name],
      ['Customer ID', loan.borrower_customer_id],
      ['Loan number', loan.loan_number],
      ['Co-applicant', job.coApplicantName ?? 'None'],
      ['Sanctioned', formatRupees(loan.sanctioned_amount)],
    ]);
    if (period) writeStatement(paper, job, period);
    else writeAmortisation(paper, job);
    notes(paper, [about.support_contact !== null && `Questions? Contact ${about.support_contact}`]);
  });
}
