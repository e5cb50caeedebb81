import type { LoanStatus } from '@edloan/domain';

import { loanStatusName } from '@/shared/lib/display/loan';
import { Chip } from '@/shared/ui/components/Chip';

const tones = { sanctioned: 'info', active: 'success', closed: 'neutral' } as const;

export function LoanStatusChip({ status }: { status: LoanStatus }) {
  return <Chip label={loanStatusName(status)} tone={tones[status]} />;
}
