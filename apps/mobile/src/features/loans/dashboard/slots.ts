import type { Loan, RequestBrief } from '@edloan/domain/contract';
import type { ComponentType } from 'react';

/** What the dashboard shows of tranche requests. The route brings these, since they belong to another feature. */
export interface DashboardSlots {
  RequestButton: ComponentType<{ loan: Loan }>;
  OpenRequest: ComponentType<{ request: RequestBrief }>;
  ReturnedRequest: ComponentType<{ loanId: string; request: RequestBrief; whose?: string }>;
}
