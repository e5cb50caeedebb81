import { DocumentsTab } from '@/features/documents/DocumentsTab';
import { LoanScreen } from '@/features/loans/detail/LoanScreen';
import { SummaryTab } from '@/features/loans/summary/SummaryTab';
import { ScheduleTab } from '@/features/schedule/ScheduleTab';
import { TranchesTab } from '@/features/tranches/TranchesTab';

const tabs = { summary: SummaryTab, schedule: ScheduleTab, tranches: TranchesTab, documents: DocumentsTab };

export default function LoanRoute() {
  return <LoanScreen tabs={tabs} />;
}
