import type { LoanStatus } from '@edloan/domain';

import { loanStatusName } from '@/shared/lib/display/loan';
import { Chip } from '@/shared/ui/components/Chip';

export function LoanStatusChip({ status }: { status: LoanStatus }) {
  return <Chip label={loanStatusName(status)} tone={status === 'active' ? 'success' : 'info'} />;
}
