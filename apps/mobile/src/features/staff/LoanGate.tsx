import type { Loan } from '@edloan/domain/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLoan } from '@/shared/lib/queries';
import { WaitingScreen } from '@/shared/ui/connected/WaitingScreen';

/** Draws a screen once the loan that its route names has come. */
export function LoanGate({ title, children }: { title: string; children: (loan: Loan) => ReactNode }) {
  const query = useLoan(useLocalSearchParams<{ id: string }>().id);
  return query.data ? children(query.data) : <WaitingScreen title={title} query={query} />;
}
