import { DocumentsTab } from '@/features/documents/DocumentsTab';
import { LoanScreen, type LoanTabs } from '@/features/loans/detail/LoanScreen';
import { SummaryTab } from '@/features/loans/summary/SummaryTab';
import { ScheduleTab } from '@/features/schedule/ScheduleTab';
import { RequestTrancheButton } from '@/features/tranches/form/RequestTrancheButton';
import { TranchesTab } from '@/features/tranches/tracking/TranchesTab';

const tabs: LoanTabs = {
  summary: ({ loan }) => <SummaryTab loan={loan} requestButton={<RequestTrancheButton loan={loan} />} />,
  schedule: ({ loan }) => <ScheduleTab loan={loan} requestButton={<RequestTrancheButton loan={loan} />} />,
  tranches: TranchesTab,
  documents: DocumentsTab,
};

export function LoanRoute() {
  return <LoanScreen tabs={tabs} />;
}
