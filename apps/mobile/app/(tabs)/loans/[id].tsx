import { LoanScreen } from '@/features/loans/detail/LoanScreen';

const tabs = {};

export default function LoanRoute() {
  return <LoanScreen tabs={tabs} />;
}
