import { LoanScreen } from '@/features/loans/detail/LoanScreen';
import { TranchesTab } from '@/features/tranches/TranchesTab';

const tabs = { tranches: TranchesTab };

export default function LoanRoute() {
  return <LoanScreen tabs={tabs} />;
}
